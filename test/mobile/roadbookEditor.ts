import { offsetPosition } from "@gravelnote/domain/geometry";
import { screen } from "@testing-library/react-native";

import { saveTestRide, type TestRideOptions } from "../memory/testRides";
import { createTrackPoints, TRACK_START } from "../roadbookTracks";
import { pressMap } from "./FakeMap";
import { createSignedInPhone, pressButton, renderApp, selectTab } from "./renderApp";

export const EDITOR_MAP = "Roadbook map";

/** Opens the editor from a saved ride. By default the ride runs 1 km north, 1 km east and 1 km north. */
export async function openEditorOnRide(options: TestRideOptions = {}) {
  const phone = await createSignedInPhone();
  const points = createTrackPoints([0, 1000], [90, 1000], [0, 1000]);
  const ride = await saveTestRide(phone, { points, ...options });
  await renderApp(phone.services);
  await selectTab("History");
  await pressButton(/^Pine Ridge loop/);
  await screen.findByRole("button", { name: "Make a roadbook", disabled: false });
  await pressButton("Make a roadbook");
  await screen.findByRole("button", { name: /^Waypoint 1,/ });
  return { ...phone, ride };
}

/** Taps the map `northM` north of the ride's start. */
export function tapTrack(northM: number): Promise<void> {
  return pressMap(EDITOR_MAP, offsetPosition(TRACK_START, 0, northM), 1);
}

/** Returns the accessible names of the rendered waypoint rows, in waypoint order. */
export function listRowLabels(): string[] {
  const rows = screen.queryAllByRole("button", { name: /^Waypoint \d+,/ });
  return rows.map((row): string => row.props["aria-label"] ?? row.props.accessibilityLabel).sort();
}

export function listRowTotals(): (string | undefined)[] {
  return listRowLabels().map((label) => label.match(/total (\S+)/)?.[1]);
}
