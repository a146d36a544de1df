import { existsSync } from "node:fs";

/** Fills unset variables from .env, then from .env.example. */
export function loadEnvironment(): void {
  for (const fileName of [".env", ".env.example"]) {
    if (existsSync(fileName)) process.loadEnvFile(fileName);
  }
}

export function getRequiredVariable(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`environment variable ${name} is not set; see .env.example`);
  return value;
}

export function getLocalApiUrl(): string {
  return `http://localhost:${getRequiredVariable("PORT")}`;
}
