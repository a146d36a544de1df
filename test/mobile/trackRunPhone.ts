import { act, screen } from "@testing-library/react-native";

import { storeLocationFixes } from "../../apps/mobile/src/recording/storeLocationFixes";
import { cacheRally, RALLY, storeRallyDownload } from "../memory/rallyFixture";
import { createStraightFixes, RIDE_STARTED_AT } from "../trackFixtures";
import { createSignedInPhone, pressButton, renderApp, selectTab } from "./renderApp";

const SPEED_MS = 20;

/** A signed-in phone that has joined and downloaded RALLY, during its hours. */
export async function createRallyPhone(options?: Parameters<typeof createSignedInPhone>[0]) {
  const { services, account } = await createSignedInPhone(options);
  services.clock.setTime(RIDE_STARTED_AT);
  await cacheRally(account);
  await storeRallyDownload(account);

  return {
    services,
    account,
    launchApp: () => renderApp(services),
    /** Delivers a fix every second to both the Navigator and the recorder. */
    async rideNorth(fromM: number, toM: number) {
      const fromS = (services.clock.now() - RIDE_STARTED_AT) / 1000 + 1;
      const fixes = createStraightFixes({ durationS: (toM - fromM) / SPEED_MS, speedMs: SPEED_MS, fromS, fromM });
      await act(async () => {
        for (const fix of fixes) {
          services.clock.setTime(fix.t);
          services.location.emitFix({ ...fix, headingDeg: null, isMocked: false });
        }
        await storeLocationFixes(services, fixes);
      });
    },
  };
}

export async function pressStartTrack(trackName: string): Promise<void> {
  await selectTab("Events");
  await pressButton(new RegExp(`^${RALLY.name},`));
  await pressButton(`Start track, ${trackName}`);
}

export function findCurrentTile(waypointNumber: number) {
  return screen.findByRole("button", { name: new RegExp(`^Current: Waypoint ${waypointNumber},`) });
}

export async function chooseRunAction(label: "Checkpoints" | "Finish" | "Leave"): Promise<void> {
  await pressButton("Close");
  await pressButton(new RegExp(`^${label}.`));
}
