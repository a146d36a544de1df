import { hasErrorCode } from "@gravelnote/sync";
import { z } from "zod";

import type { ApiClient } from "../api/apiClient";
import { parseJsonBody } from "../api/responses";
import type { Database } from "../db/database";

export const RESPONSE_CACHE_TABLES = ["cached_pages"];

/** A GET route that sends an ETag. `expectedField` is a field that each of its responses has. */
export type Resource<Body> = { url: string; expectedField: keyof Body; maxPageCount?: number };

type Page<Item> = { items: Item[]; nextCursor: string | null };

export function definePagedResource<Item>(url: string, maxPageCount?: number): Resource<Page<Item>> {
  return { url, expectedField: "items", maxPageCount };
}

const pageHeaderSchema = z.object({
  cursor: z.string().nullable(),
  nextCursor: z.string().nullable(),
  etag: z.string().nullable(),
});
const bodyRowSchema = z.object({ etag: z.string().nullable(), body: z.string() });

type PageHeader = z.output<typeof pageHeaderSchema>;

/** `body` is null, and `items` undefined, if the stored page is still current. */
type FetchedPage = PageHeader & { body: string | null; items?: unknown[] };

type ParsedPage = { etag: string | null; items: unknown[] };
type ParsedResource = { pages: ParsedPage[]; version: string | null; items: unknown[] };

/** Identifies the content of `pages`. Null if a page has no ETag. */
function getContentVersion(pages: readonly { etag: string | null }[]): string | null {
  return pages.every(({ etag }) => etag !== null) ? pages.map(({ etag }) => etag).join() : null;
}

function joinParsedPages(pages: ParsedPage[]): ParsedResource {
  return { pages, version: getContentVersion(pages), items: pages.flatMap(({ items }) => items) };
}

export type ResponseCache = ReturnType<typeof createResponseCache>;

/** Keeps the last response of routes that serve other accounts' data, so that they can be read offline. */
export function createResponseCache({ database, api }: { database: Database; api: ApiClient }) {
  // Every write to the table reruns every query on it, and an organiser's logs are megabytes of JSON.
  const parsedResourcesByUrl = new Map<string, ParsedResource>();

  async function fetchPage<Body>(
    { url, expectedField }: Resource<Body>,
    cursor: string | null,
    stored: PageHeader | undefined,
    signal?: AbortSignal,
  ): Promise<FetchedPage> {
    const headers = stored?.etag && stored.cursor === cursor ? { "If-None-Match": stored.etag } : undefined;
    const response = await api.sendRequest({ method: "GET", url, params: { cursor }, headers, signal });
    if (stored && response.status === 304) return { ...stored, body: null };
    const body = parseJsonBody<Body & Partial<Page<unknown>>>(response, expectedField);
    return {
      cursor,
      nextCursor: body.nextCursor ?? null,
      etag: response.etag ?? null,
      body: response.body,
      items: body.items,
    };
  }

  async function fetchPages<Body>(resource: Resource<Body>, storedPages: PageHeader[], signal?: AbortSignal) {
    const pages: FetchedPage[] = [];
    let cursor: string | null = null;
    try {
      do {
        const page: FetchedPage = await fetchPage(resource, cursor, storedPages[pages.length], signal);
        pages.push(page);
        cursor = page.nextCursor;
      } while (cursor !== null && pages.length !== resource.maxPageCount);
      return pages;
    } catch (error) {
      // Only these two mean that the account may no longer read the resource. Logging offline depends on the cache.
      if (hasErrorCode(error, "forbidden") || hasErrorCode(error, "not_found")) return [];
      throw error;
    }
  }

  function storePages(url: string, pages: FetchedPage[]): Promise<void> {
    return database.runTransaction(async (transaction) => {
      await transaction.runStatement("DELETE FROM cached_pages WHERE url = ? AND page_index >= ?", [url, pages.length]);
      for (const [pageIndex, { cursor, nextCursor, etag, body }] of pages.entries()) {
        if (body === null) continue;
        await transaction.runStatement(
          `INSERT INTO cached_pages (url, page_index, cursor, next_cursor, etag, body) VALUES (?, ?, ?, ?, ?, ?)
           ON CONFLICT DO UPDATE SET cursor = excluded.cursor, next_cursor = excluded.next_cursor,
             etag = excluded.etag, body = excluded.body`,
          [url, pageIndex, cursor, nextCursor, etag, body],
        );
      }
    });
  }

  /** Saves a resource that is in use from being read back and parsed again after a refresh. */
  function updateParsedResource(url: string, fetchedPages: FetchedPage[]): void {
    const previousPages = parsedResourcesByUrl.get(url)?.pages;
    if (!previousPages) return;
    const pages = fetchedPages.map(({ etag, items }, index) => (items ? { etag, items } : previousPages[index]));
    // A previous page that is out of date keeps its own ETag, so `readItems` detects it.
    if (pages.every((page) => page !== undefined)) parsedResourcesByUrl.set(url, joinParsedPages(pages));
  }

  function readPageHeaders<Body>({ url }: Resource<Body>): Promise<PageHeader[]> {
    const sql = "SELECT cursor, next_cursor, etag FROM cached_pages WHERE url = ? ORDER BY page_index";
    return database.selectRows(pageHeaderSchema, sql, [url]);
  }

  async function readPages<Body>({ url, expectedField }: Resource<Body>) {
    const sql = "SELECT etag, body FROM cached_pages WHERE url = ? ORDER BY page_index";
    const rows = await database.selectRows(bodyRowSchema, sql, [url]);
    return rows.map(({ etag, body }) => ({ etag, body: parseJsonBody<Body>({ status: 200, body }, expectedField) }));
  }

  return {
    /** Revalidates every page and replaces the set atomically. An unchanged resource causes no write. */
    async refreshResource<Body>(resource: Resource<Body>, signal?: AbortSignal): Promise<void> {
      const storedPages = await readPageHeaders(resource);
      const pages = await fetchPages(resource, storedPages, signal);
      const hasChanged = pages.length !== storedPages.length || pages.some(({ body }) => body !== null);
      if (!hasChanged) return;
      await storePages(resource.url, pages);
      updateParsedResource(resource.url, pages);
    },

    countPages: async <Body>(resource: Resource<Body>): Promise<number> => (await readPageHeaders(resource)).length,

    /** Returns null if the resource has not been fetched. */
    readBody: async <Body>(resource: Resource<Body>): Promise<Body | null> =>
      (await readPages(resource))[0]?.body ?? null,

    /** Returns the items of all pages, or null if the resource has not been fetched. Callers must not mutate them. */
    async readItems<Item>(resource: Resource<Page<Item>>): Promise<Item[] | null> {
      const headers = await readPageHeaders(resource);
      let parsed = parsedResourcesByUrl.get(resource.url);
      if (!parsed?.version || parsed.version !== getContentVersion(headers)) {
        const pages = await readPages(resource);
        parsed = joinParsedPages(pages.map(({ etag, body }) => ({ etag, items: body.items })));
        parsedResourcesByUrl.set(resource.url, parsed);
      }
      // A URL always has the same item type.
      return parsed.pages.length > 0 ? (parsed.items as Item[]) : null;
    },
  };
}
