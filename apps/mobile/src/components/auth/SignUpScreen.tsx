import type { AuthScreenProps } from "../../navigation/AuthNavigator";
import { Button } from "../common/Button";
import { FormTextField } from "../common/FormTextField";
import { AuthLayout } from "./AuthLayout";
import { AuthSwitchLink } from "./AuthSwitchLink";
import { FormErrorBanner } from "./FormErrorBanner";
import { EMAIL_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS } from "./inputProps";
import { useSignUpForm } from "./useSignUpForm";

export function SignUpScreen({ navigation, route }: AuthScreenProps<"SignUp">) {
  const { form, submitForm } = useSignUpForm(route.params.email);
  return (
    <AuthLayout title="Sign up" subtitle="Record anywhere. Sync later.">
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name (optional)"
        placeholder="How other riders see you"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("email")}
      />
      <FormTextField
        control={form.control}
        name="email"
        {...EMAIL_INPUT_PROPS}
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormTextField
        control={form.control}
        name="password"
        {...NEW_PASSWORD_INPUT_PROPS}
        onSubmitEditing={submitForm}
      />
      <FormErrorBanner message={form.formState.errors.root?.message} />
      <Button label="Create account" isLoading={form.formState.isSubmitting} onPress={submitForm} className="mt-2" />
      <AuthSwitchLink question="Already have an account?" label="Sign in" onPress={navigation.goBack} />
    </AuthLayout>
  );
}
