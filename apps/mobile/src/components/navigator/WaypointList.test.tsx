import { createNavigatorPhone, createStraightRoadbook } from "../../../../../test/mobile/navigatorPhone";
import { DistanceCell } from "./DistanceCell";

// Every tile renders one DistanceCell, so its calls count tile renders.
jest.mock("./DistanceCell", () => ({ DistanceCell: jest.fn(() => null) }));

const LEG_M = 1250;
const waypoints = Array.from({ length: 400 }, (_, index) => ({ distanceM: index * LEG_M }));
const roadbook = createStraightRoadbook(399 * LEG_M, waypoints);

/** Returns the numbers of the tiles that render while the rider continues from 100 m to `distanceM`. */
async function listRenderedTiles(distanceM: number): Promise<number[]> {
  const phone = await createNavigatorPhone(roadbook);
  await phone.launchApp();
  await phone.ridePath([0, 0], [0, 100]);
  jest.mocked(DistanceCell).mockClear();
  await phone.ridePath([0, 100], [0, distanceM]);
  return jest.mocked(DistanceCell).mock.calls.map(([{ row }]) => row.number);
}

describe("with 400 waypoints over 500 km", () => {
  it("renders no tile for fixes within a leg", async () => {
    expect(await listRenderedTiles(1200)).toEqual([]);
  });

  it("renders only the two tiles that change when a waypoint is passed", async () => {
    expect(await listRenderedTiles(1300)).toEqual([2, 3]);
  });
});
