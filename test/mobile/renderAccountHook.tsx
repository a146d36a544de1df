import { renderHook, waitFor } from "@testing-library/react-native";
import type { ReactNode } from "react";

import { AppProviders } from "../../apps/mobile/src/contexts/AppProviders";
import { useSession } from "../../apps/mobile/src/contexts/SessionContext";
import type { HeadlessServices } from "../../apps/mobile/src/openAccount";

function SignedIn({ children }: { children: ReactNode }) {
  return useSession().status === "signedIn" ? children : null;
}

/** Renders a hook below the app's providers, once the session stored in `headlessServices` has opened. */
export async function renderAccountHook<Result extends object>(
  headlessServices: HeadlessServices,
  useHook: () => Result,
) {
  const services = { ...headlessServices, MapView: () => null, DateTimeInput: () => null };
  const { result } = await renderHook(useHook, {
    wrapper: ({ children }: { children: ReactNode }) => (
      <AppProviders services={services}>
        <SignedIn>{children}</SignedIn>
      </AppProviders>
    ),
  });
  await waitFor(() => expect(result.current).toBeTruthy());
  return result;
}
