import { screen, userEvent } from "@testing-library/react-native";

import { pressButton } from "../../../../../../test/mobile/renderApp";
import { listRowLabels, openEditorOnRide } from "../../../../../../test/mobile/roadbookEditor";
import { createTrackPoints, type StraightRoad } from "../../../../../../test/roadbookTracks";
import { WaypointBadges } from "./WaypointBadges";

// Each render of a row renders its badges once, with the row as a prop.
jest.mock("./WaypointBadges", () => ({
  WaypointBadges: jest.fn(jest.requireActual("./WaypointBadges").WaypointBadges),
}));

function listRenderedRowNumbers(): number[] {
  return jest.mocked(WaypointBadges).mock.calls.map(([{ row }]) => row.number);
}

describe("with 400 waypoints on 500 km", () => {
  beforeEach(async () => {
    const roads = Array.from({ length: 399 }, (_, index): StraightRoad => [index % 2 ? 90 : 0, 1260]);
    await openEditorOnRide({ points: createTrackPoints(...roads) });
    await pressButton("Review");
    await pressButton("Accept all");
    await screen.findByText(/^400 waypoints · 502/);
    await pressButton(/^Waypoint 3,/);
    jest.mocked(WaypointBadges).mockClear();
  });

  it("mounts only the rows near the screen", async () => {
    await pressButton("Done");
    expect(listRowLabels().length).toBeLessThan(30);
  });

  it("renders only the edited row when its surface changes", async () => {
    await userEvent.press(screen.getByRole("radio", { name: "Sand" }));
    expect(listRenderedRowNumbers()).toEqual([3]);
  });

  it("renders only the two rows whose legs change when a waypoint moves", async () => {
    await pressButton("Forward 10 m");
    expect(listRenderedRowNumbers()).toEqual([3, 4]);
  });
});
