import { screen, within } from "@testing-library/react-native";

import { createNavigatorPhone, createStraightRoadbook } from "../../../../../test/mobile/navigatorPhone";

const SHORT_LEG_GREEN = "rgba(185, 240, 196, 1)";
const HAZARD_TEXT = "Soft edge. ".repeat(11).trim();
const roadbook = createStraightRoadbook(2000, [
  { distanceM: 0, hazardLevel: 3, hazardText: HAZARD_TEXT },
  { distanceM: 500, hazardLevel: 3, hazardText: HAZARD_TEXT },
  { distanceM: 790 },
  { distanceM: 2000 },
]);

beforeEach(async () => {
  await (await createNavigatorPhone(roadbook)).launchApp();
});

function getTile(waypointNumber: number) {
  return screen.getByRole("button", { name: new RegExp(`Waypoint ${waypointNumber},`) });
}

it("shows the total, the leg, the number and the exit heading", () => {
  expect(getTile(3)).toHaveTextContent(/^0\.79.*0\.29.*3.*000°$/);
});

it.each([
  ["the current tile", 1],
  ["an upcoming tile", 2],
])("shows a hazard of 120 characters in full on %s", (_tile, waypointNumber) => {
  expect(within(getTile(waypointNumber)).getByText(`!!! ${HAZARD_TEXT}`)).not.toHaveProp("numberOfLines");
});

it("colours the distance cell of a leg under 300 m", () => {
  expect(screen.getByText("0.79").parent).toHaveStyle({ backgroundColor: SHORT_LEG_GREEN });
});

it("leaves the distance cell of a longer leg plain", () => {
  expect(screen.getByText("2.00").parent).not.toHaveStyle({ backgroundColor: SHORT_LEG_GREEN });
});
