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
