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
