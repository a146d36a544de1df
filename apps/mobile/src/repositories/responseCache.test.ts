import { expect, it, vi } from "vitest";

import { createMemoryServices } from "../../../../test/memory/memoryServices";
import { openTestAccount } from "../../../../test/memory/testAccount";
import { buildErrorResponse, CAPTIVE_PORTAL_PAGE, createTestNetwork } from "../../../../test/sync/testNetwork";
import { definePagedResource } from "./responseCache";

const NUMBERS = definePagedResource<number>("/numbers");

/** Serves `server.pages`, with each page's body as its ETag. */
async function setUpCache(pages: number[][]) {
  const server = { pages };
  const network = createTestNetwork("https://api.example.com");
  network.intercept("GET /numbers", async ({ url, config }) => {
    const index = Number(url.searchParams.get("cursor"));
    const nextCursor = index + 1 < server.pages.length ? `${index + 1}` : null;
    const body = JSON.stringify({ items: server.pages[index], nextCursor });
    if (config.headers.get("If-None-Match") === body) return { status: 304, data: "" };
    return { status: 200, data: body, headers: { etag: body } };
  });
  const { cache, database } = await openTestAccount(createMemoryServices(network));
  await cache.refreshResource(NUMBERS);
  return { server, network, cache, database };
}

it("returns null for a resource that has not been fetched", async () => {
  const { cache } = await setUpCache([[1]]);

  expect(await cache.readItems(definePagedResource("/letters"))).toBeNull();
});

it("returns the items of every page in order", async () => {
  const { cache } = await setUpCache([[1, 2], [3], [4]]);

  expect(await cache.readItems(NUMBERS)).toEqual([1, 2, 3, 4]);
});

it("writes nothing when every page is unchanged", async () => {
  const { cache, database } = await setUpCache([[1], [2]]);
  let commitCount = 0;
  database.subscribe(() => commitCount++);

  await cache.refreshResource(NUMBERS);

  expect(commitCount).toBe(0);
});

it("finds a change that follows an unchanged page", async () => {
  const { cache, server } = await setUpCache([[1], [2]]);
  server.pages = [[1], [2, 3]];

  await cache.refreshResource(NUMBERS);

  expect(await cache.readItems(NUMBERS)).toEqual([1, 2, 3]);
});

it("drops pages that the server no longer has", async () => {
  const { cache, server } = await setUpCache([[1], [2], [3]]);
  server.pages = [[1]];

  await cache.refreshResource(NUMBERS);

  expect(await cache.readItems(NUMBERS)).toEqual([1]);
});

it("stops at maxPageCount", async () => {
  const { cache } = await setUpCache([[1], [2], [3]]);

  await cache.refreshResource(definePagedResource("/numbers", 2));

  expect(await cache.readItems(NUMBERS)).toEqual([1, 2]);
});

it("keeps the whole previous set when a later page fails", async () => {
  const { cache, server, network } = await setUpCache([[1], [2]]);
  server.pages = [[5], [6]];
  network.intercept("GET", async ({ url }, forward) => (url.search ? CAPTIVE_PORTAL_PAGE : forward()));

  await expect(cache.refreshResource(NUMBERS)).rejects.toMatchObject({ kind: "unreachable" });

  expect(await cache.readItems(NUMBERS)).toEqual([1, 2]);
});

it("clears a resource that the server no longer shows to the account", async () => {
  const { cache, network } = await setUpCache([[1]]);
  network.intercept("GET", async () => buildErrorResponse(404, "not_found"));

  await cache.refreshResource(NUMBERS);

  expect(await cache.readItems(NUMBERS)).toBeNull();
});

it("keeps a resource after a refusal that does not concern access", async () => {
  const { cache, network } = await setUpCache([[1]]);
  network.intercept("GET", async () => buildErrorResponse(400, "invalid_request"));

  await expect(cache.refreshResource(NUMBERS)).rejects.toMatchObject({ code: "invalid_request" });

  expect(await cache.readItems(NUMBERS)).toEqual([1]);
});

it("returns the same array while no page has changed", async () => {
  const { cache } = await setUpCache([[1], [2]]);

  expect(await cache.readItems(NUMBERS)).toBe(await cache.readItems(NUMBERS));
});

it("returns new items after a page that was already read changes", async () => {
  const { cache, server } = await setUpCache([[1], [2]]);
  await cache.readItems(NUMBERS);

  server.pages = [[1], [3]];
  await cache.refreshResource(NUMBERS);

  expect(await cache.readItems(NUMBERS)).toEqual([1, 3]);
});

it("does not read a refreshed resource's bodies back from the database", async () => {
  const { cache, server, database } = await setUpCache([[1], [2]]);
  await cache.readItems(NUMBERS);
  const selectRows = vi.spyOn(database, "selectRows");

  server.pages = [[1], [3]];
  await cache.refreshResource(NUMBERS);
  await cache.readItems(NUMBERS);

  expect(selectRows.mock.calls.filter(([, sql]) => sql.includes("body"))).toEqual([]);
});
