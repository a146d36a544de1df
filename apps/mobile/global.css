/* biome-ignore-all lint/suspicious/noUnknownAtRules: Tailwind 3 compiles these directives. */
@tailwind base;
@tailwind components;
@tailwind utilities;
