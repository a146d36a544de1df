import { describe, expect, it } from "vitest";

import { createNumberSchema, noteSchema, signInSchema, signUpSchema, titleSchema } from "./inputSchemas";

const signUpInput = { email: "rider@example.com", password: "gravel-road", displayName: "" };

describe("text schemas", () => {
  it("accepts a title of 120 emoji", () => {
    expect(titleSchema.safeParse("🏍".repeat(120)).success).toBe(true);
  });

  it("names the limit for a title of 121 characters", () => {
    expect(titleSchema.safeParse("a".repeat(121)).error?.issues[0]?.message).toBe("Use 120 characters or fewer");
  });

  it("rejects a title of only whitespace", () => {
    expect(titleSchema.safeParse("  ").error?.issues[0]?.message).toBe("Enter a title");
  });

  it("accepts an empty note", () => {
    expect(noteSchema.parse(" ")).toBe("");
  });
});

describe("credential schemas", () => {
  it("trims the email but not the password", () => {
    const input = { email: " rider@example.com ", password: " secret " };
    expect(signInSchema.parse(input)).toEqual({ email: "rider@example.com", password: " secret " });
  });

  it("rejects an email without a domain", () => {
    expect(signUpSchema.safeParse({ ...signUpInput, email: "rider@" }).success).toBe(false);
  });

  it.each([
    ["7 characters", "a".repeat(7), false],
    ["8 characters", "a".repeat(8), true],
    ["4 emoji", "🏍".repeat(4), false],
    ["72 bytes", "é".repeat(36), true],
    ["73 bytes", `${"é".repeat(36)}a`, false],
  ])("validates a new password of %s", (_name, password, isValid) => {
    expect(signUpSchema.safeParse({ ...signUpInput, password }).success).toBe(isValid);
  });
});

describe("createNumberSchema", () => {
  const schema = createNumberSchema({ min: 0, max: 500 });

  it.each(["12.5", "12,5", " 12,50 "])("parses %j as 12.5", (text) => {
    expect(schema.parse(text)).toBe(12.5);
  });

  it.each(["", "1e2", "1,2,3", "-1", "500.1"])("rejects %j, naming the range", (text) => {
    expect(schema.safeParse(text).error?.issues[0]?.message).toBe("Enter a number from 0 to 500");
  });

  it("rejects a fraction when isInteger is set", () => {
    expect(createNumberSchema({ min: 0, max: 500, isInteger: true }).safeParse("2,5").success).toBe(false);
  });
});
