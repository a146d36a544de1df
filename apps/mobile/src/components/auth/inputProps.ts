import { MIN_PASSWORD_LENGTH } from "@gravelnote/domain/limits";

import type { TextFieldProps } from "../common/TextField";

export const EMAIL_INPUT_PROPS = {
  label: "Email",
  placeholder: "you@example.com",
  inputMode: "email",
  autoComplete: "email",
  // Password managers on iOS pair a password with the field of this type.
  textContentType: "username",
  autoCapitalize: "none",
  autoCorrect: false,
  enterKeyHint: "next",
  submitBehavior: "submit",
} satisfies TextFieldProps;

export const CURRENT_PASSWORD_INPUT_PROPS = {
  label: "Password",
  placeholder: "Your password",
  isPassword: true,
  autoComplete: "current-password",
  enterKeyHint: "go",
} satisfies TextFieldProps;

export const NEW_PASSWORD_INPUT_PROPS = {
  ...CURRENT_PASSWORD_INPUT_PROPS,
  placeholder: `At least ${MIN_PASSWORD_LENGTH} characters`,
  autoComplete: "new-password",
} satisfies TextFieldProps;
