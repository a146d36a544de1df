import { signUpSchema } from "@gravelnote/domain/limits";
import { hasErrorCode } from "@gravelnote/sync";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { describeError } from "../../api/describeError";
import { useSession } from "../../contexts/SessionContext";

export function useSignUpForm(initialEmail: string) {
  const { signUp } = useSession();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { displayName: "", email: initialEmail, password: "" },
  });
  const submitForm = form.handleSubmit((input) =>
    signUp(input).catch((error) =>
      form.setError(hasErrorCode(error, "email_taken") ? "email" : "root", { message: describeError(error) }),
    ),
  );
  return { form, submitForm: () => submitForm() };
}
