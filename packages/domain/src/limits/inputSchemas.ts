import { z } from "zod";

import {
  MAX_EMAIL_LENGTH,
  MAX_HAZARD_TEXT_LENGTH,
  MAX_LONG_TEXT_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PASSWORD_BYTES,
  MAX_TITLE_LENGTH,
  MIN_PASSWORD_LENGTH,
} from "./limits";
import { countCharacters, countUtf8Bytes } from "./textLength";

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const DECIMAL_PATTERN = /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/;

/** Trimmed text of at most `maxLength` characters. It may be empty. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= maxLength, `Use ${maxLength} characters or fewer`);
}

/** Trimmed text of 1 to `maxLength` characters. */
export function createRequiredTextSchema(maxLength: number, emptyMessage: string) {
  return createTextSchema(maxLength).min(1, emptyMessage);
}

/** Parses a number typed with a decimal comma or point. Both bounds are inclusive. */
export function createNumberSchema({ min, max, isInteger = false }: { min: number; max: number; isInteger?: boolean }) {
  const message = `Enter a ${isInteger ? "whole number" : "number"} from ${min} to ${max}`;
  return z
    .string()
    .trim()
    .regex(DECIMAL_PATTERN, message)
    .transform((text) => Number(text.replace(",", ".")))
    .refine((value) => value >= min && value <= max && (!isInteger || Number.isInteger(value)), message);
}

export const titleSchema = createRequiredTextSchema(MAX_TITLE_LENGTH, "Enter a title");
export const nameSchema = createRequiredTextSchema(MAX_TITLE_LENGTH, "Enter a name");
export const displayNameSchema = createTextSchema(MAX_TITLE_LENGTH);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const hazardTextSchema = createTextSchema(MAX_HAZARD_TEXT_LENGTH);
/** A description, safety information or an update's body. */
export const longTextSchema = createTextSchema(MAX_LONG_TEXT_LENGTH);

const emailSchema = createRequiredTextSchema(MAX_EMAIL_LENGTH, "Enter your email address").regex(
  EMAIL_PATTERN,
  "Enter an email address like name@example.com",
);

const passwordSchema = z
  .string()
  .refine((password) => countUtf8Bytes(password) <= MAX_PASSWORD_BYTES, "That password is too long");

export const currentPasswordSchema = passwordSchema.min(1, "Enter your password");

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const signUpSchema = z.object({
  email: emailSchema,
  password: passwordSchema.refine(
    (password) => countCharacters(password) >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  ),
  displayName: displayNameSchema,
});

export type SignInInput = z.output<typeof signInSchema>;
export type SignUpInput = z.output<typeof signUpSchema>;
