import { expect, type Page } from "@playwright/test";

import type { Phone } from "./phone";

/** From the end, returns to the top: a sync can insert a row above the visible ones. */
function scrollToNextPage(page: Page): Promise<void> {
  return page.evaluate(() => {
    const list = document
      .elementsFromPoint(innerWidth / 2, innerHeight / 2)
      .find((element) => getComputedStyle(element).overflowY === "auto");
    if (!list) return;
    const isAtEnd = list.scrollTop + list.clientHeight >= list.scrollHeight - 1;
    list.scrollTop = isAtEnd ? 0 : list.scrollTop + list.clientHeight;
  });
}

/** Opens Event Detail from the Events tab. The list is virtualized and shared by all tests, so this scrolls it. */
export async function openEvent(phone: Phone, eventName: string): Promise<void> {
  const { page } = phone;
  await phone.openTab("Events");
  const card = page.getByRole("button", { name: `${eventName},` }).first();
  await expect(async () => {
    if (!(await card.isVisible())) await scrollToNextPage(page);
    await expect(card).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await card.click();
  await expect(page.getByRole("heading", { name: eventName })).toBeVisible();
}

// Each of the following starts on Event Detail.

export function selectSection(phone: Phone, name: "Tracks" | "About" | "Updates" | "Results"): Promise<void> {
  return phone.page.getByRole("tab", { name, exact: true }).click();
}

export async function joinOnPhone(phone: Phone, categoryName = "Adventure twin"): Promise<void> {
  await phone.pressButton("Join");
  await phone.page.getByRole("radio", { name: categoryName }).click();
  await phone.pressButton("Join event");
  await phone.expectText(`Joined · ${categoryName}`);
}

export async function downloadEvent(phone: Phone): Promise<void> {
  await phone.pressButton("Download");
  await phone.expectText("Ready to ride offline");
}

export function startTrack(phone: Phone, trackName: string): Promise<void> {
  return phone.pressButton(`Start track, ${trackName}`);
}
