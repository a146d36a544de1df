import { signInSchema } from "@gravelnote/domain/limits";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { describeError } from "../../api/describeError";
import { useSession } from "../../contexts/SessionContext";

export function useSignInForm() {
  const { signIn, expiredEmail } = useSession();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: expiredEmail ?? "", password: "" },
  });
  const submitForm = form.handleSubmit((input) =>
    signIn(input).catch((error) => form.setError("root", { message: describeError(error) })),
  );
  return { form, submitForm: () => submitForm() };
}
