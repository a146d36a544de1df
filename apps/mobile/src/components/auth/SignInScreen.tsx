import CircleCheck from "lucide-react-native/icons/circle-check";
import KeyRound from "lucide-react-native/icons/key-round";

import { useSession } from "../../contexts/SessionContext";
import type { AuthScreenProps } from "../../navigation/AuthNavigator";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { FormTextField } from "../common/FormTextField";
import { AuthLayout } from "./AuthLayout";
import { AuthSwitchLink } from "./AuthSwitchLink";
import { FormErrorBanner } from "./FormErrorBanner";
import { CURRENT_PASSWORD_INPUT_PROPS, EMAIL_INPUT_PROPS } from "./inputProps";
import { useSignInForm } from "./useSignInForm";

export function SignInScreen({ navigation }: AuthScreenProps<"SignIn">) {
  const { expiredEmail, wasAccountDeleted, continueOffline } = useSession();
  const { form, submitForm } = useSignInForm();
  const isExpired = expiredEmail !== null;
  return (
    <AuthLayout title="Gravelnote" subtitle="Ride it once. Keep the roadbook.">
      {isExpired && (
        <Banner
          icon={KeyRound}
          title="Sign in again to sync"
          message="Your session has ended. Your rides are still on this phone."
        />
      )}
      {wasAccountDeleted && (
        <Banner tone="neutral" icon={CircleCheck} message="Your account and its data have been deleted." />
      )}
      <FormTextField
        control={form.control}
        name="email"
        {...EMAIL_INPUT_PROPS}
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormTextField
        control={form.control}
        name="password"
        {...CURRENT_PASSWORD_INPUT_PROPS}
        onSubmitEditing={submitForm}
      />
      <FormErrorBanner message={form.formState.errors.root?.message} />
      <Button label="Sign in" isLoading={form.formState.isSubmitting} onPress={submitForm} className="mt-2" />
      {isExpired && (
        <Button label="Continue offline" variant="secondary" onPress={continueOffline} className="-mt-1.5" />
      )}
      <AuthSwitchLink
        question="New here?"
        label="Create an account"
        onPress={() => navigation.navigate("SignUp", { email: form.getValues("email") })}
      />
    </AuthLayout>
  );
}
