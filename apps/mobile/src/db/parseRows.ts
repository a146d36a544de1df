import { z } from "zod";

/** A column that holds 0 or 1. */
export const booleanColumn = z.literal([0, 1]).transform((value) => value === 1);

/** A TEXT column that holds JSON matching `schema`. */
export function createJsonColumn<Value>(schema: z.ZodType<Value>) {
  return z
    .string()
    .transform((text, context): unknown => {
      try {
        return JSON.parse(text);
      } catch {
        context.addIssue({ code: "custom", message: "invalid JSON" });
        return z.NEVER;
      }
    })
    .pipe(schema);
}

/** Converts snake_case columns to camelCase keys and validates each row. An invalid value throws, naming its column. */
export function parseRows<Row>(schema: z.ZodType<Row>, rows: unknown[]): Row[] {
  const columnNames = Object.keys(rows[0] ?? {});
  const keys = columnNames.map(convertToCamelCase);
  return rows.map((row) => {
    const values = Object.values(row ?? {});
    const result = schema.safeParse(Object.fromEntries(keys.map((key, index) => [key, values[index]])));
    if (result.success) return result.data;
    throw new Error(result.error.issues.map(describeIssue).join("; "));
  });
}

function describeIssue({ path, message }: z.core.$ZodIssue): string {
  const [key, ...jsonPath] = path.map(String);
  return `Invalid value in column ${[convertToSnakeCase(key ?? ""), ...jsonPath].join(".")}: ${message}`;
}

function convertToCamelCase(columnName: string): string {
  return columnName.replace(/_([a-z])/g, (_match, letter: string) => letter.toUpperCase());
}

function convertToSnakeCase(key: string): string {
  return key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}
