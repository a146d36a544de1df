import type { Fix } from "@gravelnote/domain/recording";
import { act, screen } from "@testing-library/react-native";

import type { LocationAccess } from "../../apps/mobile/src/platform/deviceTypes";
import { launchRecorder, type TestRecorder } from "../memory/testRecorder";
import { createStraightFixes } from "../trackFixtures";
import { pressButton, renderApp } from "./renderApp";

type LaunchOptions = Parameters<typeof launchRecorder>[0] & { access?: Partial<LocationAccess> };

export async function openRideTab({ access = {}, ...options }: LaunchOptions = {}): Promise<TestRecorder> {
  const phone = await launchRecorder(options);
  phone.services.location.setAccess(access);
  await renderApp(phone.services);
  return phone;
}

/** Delivers `fixes` to the location task, and the last one to the screen. */
export async function rideFixes({ services, deliverFixes }: TestRecorder, fixes: Fix[]): Promise<void> {
  await act(async () => {
    await deliverFixes(fixes);
    for (const fix of fixes.slice(-1)) services.location.emitFix({ ...fix, headingDeg: 0, isMocked: false });
  });
}

/** Presses Start and rides 1.2 km in 100 s. */
export async function startRide(options?: LaunchOptions): Promise<TestRecorder> {
  const phone = await openRideTab(options);
  await pressButton("Start");
  await screen.findByText("Recording");
  await rideFixes(phone, createStraightFixes({ durationS: 100 }));
  await screen.findByLabelText("Distance 1.2 km");
  return phone;
}

/** Sends the app to the background and back, running `whileAway` in between. */
export async function leaveAndReturn(
  { services }: Pick<TestRecorder, "services">,
  whileAway: () => unknown,
): Promise<void> {
  await act(async () => services.appState.setActive(false));
  await whileAway();
  await act(async () => services.appState.setActive(true));
}
