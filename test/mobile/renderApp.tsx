import { render, screen, userEvent } from "@testing-library/react-native";
import { TextInput } from "react-native";

import { App } from "../../apps/mobile/src/App";
import type { HeadlessServices } from "../../apps/mobile/src/openAccount";
import type { DateTimeInputProps } from "../../apps/mobile/src/platform/viewTypes";
import { createMemoryServices } from "../memory/memoryServices";
import { openTestAccount } from "../memory/testAccount";
import { FakeMap } from "./FakeMap";

function FakeDateTimeInput({ value, accessibilityLabel, onChange }: DateTimeInputProps) {
  return <TextInput aria-label={accessibilityLabel} value={value} onChangeText={onChange} />;
}

/** In-memory services with a stored session, and that account's repositories for arranging and checking data. */
export async function createSignedInPhone(options?: Parameters<typeof createMemoryServices>[0]) {
  const services = createMemoryServices(options);
  return { services, account: await openTestAccount(services) };
}

/** Renders the whole app, with real navigation and SQLite. */
export function renderApp(services: HeadlessServices) {
  // SQLite, sync and timers update the tree outside act(), so tests wait with findBy queries instead.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  return render(<App services={{ ...services, MapView: FakeMap, DateTimeInput: FakeDateTimeInput }} />);
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole("button", { name }));
}

/** Selects a bottom tab or a segment of a segmented control. */
export async function selectTab(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole("tab", { name }));
}

/** Replaces the text of the field named `label`. */
export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** For a name that several buttons have, such as a dialog's button and the row that opened the dialog. */
export async function pressLastButton(name: string): Promise<void> {
  const [lastButton] = (await screen.findAllByRole("button", { name })).reverse();
  if (lastButton) await userEvent.press(lastButton);
}
