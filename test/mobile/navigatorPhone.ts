import { buildNavigationRoute, type Roadbook } from "@gravelnote/domain/roadbook";
import { INITIAL_NAVIGATION_STATE, indexRoute } from "@gravelnote/domain/routeMatching";
import { act, screen, userEvent } from "@testing-library/react-native";

import { HOLD_DELAY_MS } from "../../apps/mobile/src/components/navigator/HoldPressable";
import { createNavigationProgressRepository } from "../../apps/mobile/src/repositories/navigationProgressRepository";
import { roadbookDescriptor } from "../../apps/mobile/src/sync/descriptors/roadbook";
import { convertToTrackPoints } from "../../dev/sample-rides";
import { buildRoadbookFromTrack } from "../../dev/sample-rides/roadbookFromTrack";
import { type Corner, simulateRide } from "../navigationCourses";
import { createSignedInPhone, renderApp } from "./renderApp";

export const ROADBOOK_ID = "00000000-0000-4000-8000-0000000000aa";

type Waypoints = Parameters<typeof buildRoadbookFromTrack>[0]["waypoints"];

/** A roadbook along a straight road that runs north from corner [0, 0]. */
export function createStraightRoadbook(lengthM: number, waypoints: Waypoints): Roadbook {
  const points = convertToTrackPoints(
    simulateRide(
      [
        [0, 0],
        [0, lengthM],
      ],
      { speedMs: 25 },
    ),
  );
  return buildRoadbookFromTrack({ title: "Pine Ridge", sourceRideId: null, points, waypoints });
}

/** A signed-in phone that launches into the Navigator for `roadbook`. */
export async function createNavigatorPhone(roadbook: Roadbook) {
  const { services, account } = await createSignedInPhone();
  const repository = createNavigationProgressRepository(account.database);
  const route = indexRoute(buildNavigationRoute(roadbook));
  await account.database.runTransaction((transaction) =>
    account.records.saveRecords(transaction, roadbookDescriptor, [{ id: ROADBOOK_ID, data: roadbook }]),
  );
  await repository.saveProgress(ROADBOOK_ID, route, INITIAL_NAVIGATION_STATE);

  return {
    services,
    account,
    repository,
    getSavedProgress: () => repository.getProgress(ROADBOOK_ID, route),
    async launchApp() {
      await renderApp(services);
      await screen.findByRole("button", { name: /^Current: / });
    },
    /** Delivers a fix every second and 10 m along `corners`. */
    ridePath: (...corners: Corner[]) =>
      act(() => {
        for (const fix of simulateRide(corners, { startedAt: services.clock.now() + 1000 })) {
          services.clock.setTime(fix.t);
          services.location.emitFix({ ...fix, headingDeg: null, isMocked: false });
        }
      }),
  };
}

export function holdButton(name: string | RegExp): Promise<void> {
  return userEvent.longPress(screen.getByRole("button", { name }), { duration: HOLD_DELAY_MS + 1 });
}
