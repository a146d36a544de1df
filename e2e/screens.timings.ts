import { insertEntrants, seedBenchmarkEvent } from "../dev/benchmarks/benchmarkEvent";
import { generateBenchmarkTrack } from "../dev/benchmarks/benchmarkRides";
import { buildRideRecords } from "../test/apiRecords";
import { expect, test } from "./support/fixtures";
import { getRideCard, openRide } from "./support/history";
import { getCurrentTile } from "./support/navigator";
import { acceptAllLogs, goBack, openConsole, openPart, publishResults } from "./support/organiser";
import { acceptAllSuggestions, getWaypointRow, saveRoadbook, uploadRide } from "./support/roadbook";

async function printDuration(label: string, run: () => Promise<unknown>): Promise<void> {
  const startMs = performance.now();
  await run();
  console.log(`${test.info().title}: ${label}: ${Math.round(performance.now() - startMs)} ms`);
}

for (const scale of [1, 10]) {
  test(`${200 * scale} rides`, async ({ openPhone, account }) => {
    for (let batchIndex = 0; batchIndex < 4 * scale; batchIndex++) {
      const rides = Array.from({ length: 50 }, () => buildRideRecords({ title: "Commute" }));
      await account.session.storeRecords(rides.flatMap(({ ride, chunks }) => [ride, ...chunks]));
    }
    const phone = await openPhone({ account });
    await printDuration("Profile, until the first pull is complete", async () => {
      await phone.openTab("Profile");
      await expect(phone.page.getByLabel(`Rides ${(200 * scale).toLocaleString("en")}`)).toBeVisible();
    });
    await printDuration("History", async () => {
      await phone.openTab("History");
      await expect(getRideCard(phone, "Commute").first()).toBeVisible();
    });
  });

  test(`a ride of ${3600 * scale} points`, async ({ openPhone, account }) => {
    await uploadRide(account, "Long way round", generateBenchmarkTrack(3600 * scale));
    const phone = await openPhone({ account });
    await phone.openTab("History");
    await expect(phone.page.getByLabel("Synced").first()).toBeVisible();
    await printDuration("Ride Detail", () => openRide(phone, "Long way round"));
    await printDuration("Roadbook Editor", async () => {
      await phone.pressButton("Make a roadbook");
      await expect(getWaypointRow(phone, 1)).toBeVisible();
    });
    await printDuration("accept all turns", () => acceptAllSuggestions(phone));
    await printDuration("save the roadbook", () => saveRoadbook(phone));
    await printDuration("Navigator", async () => {
      await phone.pressButton("Navigate");
      await expect(getCurrentTile(phone, 1)).toBeVisible();
    });
  });

  test(`an event of ${50 * scale} riders`, async ({ openPhone, account }) => {
    const event = await seedBenchmarkEvent(account.session);
    await insertEntrants(process.env.API_DATABASE_URL ?? "", event, 50 * scale);
    const phone = await openPhone({ account });
    await printDuration("Console, with every log fetched", async () => {
      await openConsole(phone, event.record.data.name);
      await phone.expectText(`Review ${(1000 * scale).toLocaleString("en")} logs`);
    });
    await printDuration("Entrants", async () => {
      await openPart(phone, "Entrants");
      await phone.expectText(/^Rider \d+$/);
    });
    await goBack(phone);
    await printDuration("open and accept every log", () => acceptAllLogs(phone));
    await printDuration("preview and publish results", () => publishResults(phone));
  });
}
