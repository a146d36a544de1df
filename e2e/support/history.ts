import { SAMPLE_ROUTE_OPTIONS } from "../../dev/sample-rides/sampleRouteOptions";
import { type SampleRide, seedRide } from "../../dev/seed/seedRide";
import type { TestAccount } from "./fixtures";
import type { Phone } from "./phone";

export const SHORT_RIDE_TITLE = "Fire trail shakedown";

export function seedShortRide({ session }: TestAccount, overrides: Partial<SampleRide> = {}) {
  const route = SAMPLE_ROUTE_OPTIONS[SHORT_RIDE_TITLE];
  return seedRide(session, { title: SHORT_RIDE_TITLE, startedAt: Date.now() - 3_600_000, route, ...overrides });
}

export function getRideCard(phone: Phone, title: string) {
  return phone.page.getByRole("button", { name: `${title}, ` });
}

export async function openRide(phone: Phone, title: string): Promise<void> {
  await phone.openTab("History");
  await getRideCard(phone, title).click();
}

export async function chooseRideOption(phone: Phone, label: "Rename" | "Delete ride"): Promise<void> {
  await phone.pressButton("Ride options");
  await phone.pressButton(label);
}

/** Renames the open ride and returns to History. */
export async function renameRide(phone: Phone, title: string): Promise<void> {
  await chooseRideOption(phone, "Rename");
  await phone.fillField("Title", title);
  await phone.pressButton("Save");
  await phone.pressButton("Back");
}
