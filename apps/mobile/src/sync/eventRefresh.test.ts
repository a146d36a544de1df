import { MINUTE_MS } from "@gravelnote/domain/durations";
import { expect, it } from "vitest";

import { createMemoryServices } from "../../../../test/memory/memoryServices";
import { openTestAccount } from "../../../../test/memory/testAccount";
import { buildJsonResponse, createTestNetwork } from "../../../../test/sync/testNetwork";
import { createEventRefresh } from "./eventRefresh";

/** A phone that has fetched a list of upcoming events with `pageCount` pages. */
async function setUpRefresh(pageCount: number) {
  const network = createTestNetwork("https://api.example.com");
  const isUpcomingUrl = (url: URL) => url.searchParams.get("scope") === "upcoming";
  network.intercept("GET", async ({ url }) => {
    const nextIndex = Number(url.searchParams.get("cursor")) + 1;
    const nextCursor = isUpcomingUrl(url) && nextIndex < pageCount ? `${nextIndex}` : null;
    return buildJsonResponse({ items: [], nextCursor });
  });
  const services = createMemoryServices(network);
  const { clock } = services;
  const { refreshEvents } = createEventRefresh({ ...(await openTestAccount(services)), clock });

  async function countUpcomingRequests(): Promise<number> {
    network.clearRequests();
    await refreshEvents(new AbortController().signal);
    return network.listRequests().filter(({ url }) => isUpcomingUrl(url)).length;
  }

  await countUpcomingRequests();
  return { clock, countUpcomingRequests };
}

it("refreshes a short list of upcoming events in every cycle", async () => {
  const { countUpcomingRequests } = await setUpRefresh(9);

  expect(await countUpcomingRequests()).toBe(9);
});

it("refreshes 30 pages of upcoming events once in 6 minutes", async () => {
  const { clock, countUpcomingRequests } = await setUpRefresh(30);

  clock.advanceTime(4 * MINUTE_MS);
  expect(await countUpcomingRequests()).toBe(0);
  clock.advanceTime(2 * MINUTE_MS);
  expect(await countUpcomingRequests()).toBe(30);
});
