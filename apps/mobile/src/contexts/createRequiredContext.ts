import { createContext, use } from "react";

/** Returns a context and a hook that throws `missingMessage` where the context has no value. */
export function createRequiredContext<Value>(missingMessage: string) {
  const Context = createContext<Value | null>(null);

  function useRequiredValue(): Value {
    const value = use(Context);
    if (value === null) throw new Error(missingMessage);
    return value;
  }

  return [Context, useRequiredValue] as const;
}
