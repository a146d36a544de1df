import { type Context, use } from "react";

export function useRequiredContext<Value>(context: Context<Value | null>, missingMessage: string): Value {
  const value = use(context);
  if (value === null) throw new Error(missingMessage);
  return value;
}
