import { screen } from "@testing-library/react-native";

import { createLiveEventPhone, openConsole } from "../../../../../../test/mobile/organiserConsole";
import { pressButton } from "../../../../../../test/mobile/renderApp";
import { createStubServer } from "../../../../../../test/mobile/stubServer";
import { buildJsonResponse } from "../../../../../../test/sync/testNetwork";
import type { Schemas } from "../../../api/schemas";

it("says offline that results need a connection", async () => {
  await openConsole(await createLiveEventPhone(), /^Results and prizes/);
  expect(await screen.findByText("Results need a connection")).toBeOnTheScreen();
});

it("shows the results as published without waiting for another preview", async () => {
  const server = createStubServer();
  const phone = await createLiveEventPhone([], server);
  const result: Schemas["Result"] = {
    riderId: "rider",
    displayName: "Mia",
    categoryId: phone.category.id,
    rank: 1,
    points: 10,
    checkpointCount: 1,
    tracksCompleted: 0,
    lastLoggedAt: null,
    prize: null,
  };
  const items = [{ result, publishedRank: null, isPrizeRankChanged: false }];
  const resultsPath = `/events/${phone.eventId}/results`;
  server.intercept(`GET ${resultsPath}/preview`, async () =>
    buildJsonResponse({ items, pendingLogCount: 0, nextCursor: null }),
  );
  server.intercept(`POST ${resultsPath}/publish`, async () =>
    buildJsonResponse({ publishedAt: phone.services.clock.now(), resultCount: 1, pendingLogCount: 0 }),
  );
  phone.services.network.setOnline(true);
  await openConsole(phone, /^Results and prizes/, "Publish results");
  const nextPreview = server.holdResponse(`GET ${resultsPath}/preview`);
  await pressButton("Publish");

  expect(await screen.findByText("Published just now")).toBeOnTheScreen();
  nextPreview.release();
});
