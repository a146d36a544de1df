import { screen, waitFor } from "@testing-library/react-native";

import { createDraftPhone, openConsole } from "../../../../../../test/mobile/organiserConsole";
import { fillField, pressButton } from "../../../../../../test/mobile/renderApp";

async function openEventForm() {
  const phone = await createDraftPhone();
  await openConsole(phone, /^Details, hours and safety/);
  return phone;
}

async function fillHours(name: "Start" | "End", date: string, time: string): Promise<void> {
  await fillField(`${name} date`, date);
  await fillField(`${name} time`, time);
}

async function saveEvent(): Promise<void> {
  await pressButton("Save");
  await screen.findByText("Ready to publish");
}

it("moves the end date with the start date", async () => {
  await openConsole(await createDraftPhone(), "Create another event");
  await fillField("Start date", "2035-03-10");
  await waitFor(() => expect(screen.getByLabelText("End date")).toHaveDisplayValue("2035-03-10"));
});

it("saves hours that span a daylight-saving change, each with its own offset", async () => {
  const { getEvent } = await openEventForm();
  await fillHours("Start", "2027-10-02", "20:00");
  await fillHours("End", "2027-10-03", "08:00");
  await saveEvent();
  expect(await getEvent()).toMatchObject({
    startsAt: Date.parse("2027-10-02T20:00+10:00"),
    endsAt: Date.parse("2027-10-03T08:00+11:00"),
  });
});

it("lists each time zone with its offset on the start date", async () => {
  await openEventForm();
  await fillField("Start date", "2027-07-10");
  await pressButton(/^Time zone:/);
  expect(await screen.findByRole("button", { name: /^Melbourne/ })).toHaveTextContent(/UTC\+10$/);
});

it("clears the error of a skipped time when the time zone changes", async () => {
  await openEventForm();
  await fillHours("Start", "2027-10-03", "02:30");
  await pressButton("Save");
  // The field and a toast.
  await waitFor(() => expect(screen.getAllByText(/clocks go forward/)).toHaveLength(2));
  await pressButton(/^Time zone:/);
  await fillField("Search by city or country", "Brisbane");
  await pressButton(/^Brisbane/);
  await waitFor(() => expect(screen.queryAllByText(/clocks go forward/).length).toBeLessThan(2));
});

it("saves a name and a description at their limits", async () => {
  const { getEvent } = await openEventForm();
  const texts = { name: "🏍".repeat(120), description: "🏁".repeat(20_000) };
  await fillField("Event name", texts.name);
  await fillField("Description", texts.description);
  await saveEvent();
  expect(await getEvent()).toMatchObject(texts);
});

it("names the limit of a description that is too long", async () => {
  await openEventForm();
  await fillField("Description", "a".repeat(20_001));
  await pressButton("Save");
  expect(await screen.findByText(/Use 20,?000 characters or fewer/)).toBeOnTheScreen();
});
