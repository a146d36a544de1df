import { expect } from "@playwright/test";

import type { Phone } from "./phone";

/** Opens Event Detail from the Events tab. The list is virtualized and shared by all tests, so this scrolls it. */
export async function openEvent(phone: Phone, eventName: string): Promise<void> {
  const { page } = phone;
  await phone.openTab("Events");
  const card = page.getByRole("button", { name: `${eventName},` }).first();
  await expect(async () => {
    if (!(await card.isVisible())) {
      await page.mouse.move(190, 400);
      await page.mouse.wheel(0, 600);
    }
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
