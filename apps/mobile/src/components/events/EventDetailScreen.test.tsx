import { act, screen, userEvent } from "@testing-library/react-native";

import { INITIAL_TIME } from "../../../../../test/memory/memoryServices";
import { cacheRally } from "../../../../../test/memory/rallyFixture";
import {
  createSignedInPhone,
  fillField,
  pressButton,
  renderApp,
  selectTab,
} from "../../../../../test/mobile/renderApp";
import { buildEventDetail, createEventStubServer } from "../../../../../test/mobile/stubEvents";
import {
  chooseRunAction,
  createRallyPhone,
  findCurrentTile,
  pressStartTrack,
} from "../../../../../test/mobile/trackRunPhone";
import type { Schemas } from "../../api/schemas";

async function openEvent(fields?: Partial<Schemas["EventDetail"]>, updates?: Schemas["Update"][]) {
  const server = createEventStubServer(buildEventDetail(fields), updates);
  const phone = await createSignedInPhone(server);
  await renderApp(phone.services);
  await selectTab("Events");
  await pressButton(/^High Country Rally/);
  await screen.findByRole("tab", { name: "About" });
  return { ...phone, server };
}

async function openUpdate(body: string) {
  const update = { id: "update", eventId: null, eventName: null, title: "Briefing", body, postedAt: INITIAL_TIME };
  const phone = await openEvent({}, [update]);
  await selectTab("Updates");
  await screen.findByText("Briefing");
  return phone;
}

it("tells a rider who has not joined to join before starting a track", async () => {
  await openEvent();

  await pressButton("Start track, Creek Road");

  expect(await screen.findByText("Join this event first")).toBeOnTheScreen();
});

it("asks for a category and a missing display name before joining", async () => {
  const { account } = await openEvent();

  await pressButton("Join");
  await pressButton("Join event");

  expect(await screen.findByText("Choose a category")).toBeOnTheScreen();
  expect(screen.getByText("Enter the name to show in the results")).toBeOnTheScreen();
  expect(await account.participations.listParticipations()).toEqual([]);
});

it("asks before the Join sheet discards a typed name", async () => {
  await openEvent();
  await pressButton("Join");
  await fillField("Display name", "Zoë");

  await pressButton("Close");
  await pressButton("Keep editing");

  expect(await screen.findByLabelText("Display name")).toHaveDisplayValue("Zoë");
});

it("says that an event is gone once the server no longer has it", async () => {
  const { server, account } = await openEvent();
  server.stubError("GET /events", 404, "not_found");

  await account.refreshEvent(buildEventDetail().id);

  expect(await screen.findByText("This event is gone")).toBeOnTheScreen();
});

it("offers no update of the download during a run", async () => {
  const phone = await createRallyPhone();
  await cacheRally(phone.account, { downloadVersion: "2" });
  await phone.launchApp();
  await pressStartTrack("Creek Road");
  await findCurrentTile(1);

  await chooseRunAction("Leave");

  expect(await screen.findByText(/Update once you finish this one/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Update" })).not.toBeOnTheScreen();
});

it("removes the download after a confirmation", async () => {
  const phone = await createRallyPhone();
  phone.services.network.setOnline(false);
  await phone.launchApp();
  await selectTab("Events");
  await pressButton(/^High Country Rally/);
  await pressButton("Event options");
  await pressButton("Remove download");

  await pressButton("Remove");

  expect(await screen.findByText("Download needed — connect to get this roadbook")).toBeOnTheScreen();
});

it("says that a download is needed when offline without one", async () => {
  const { services } = await openEvent({ joinedCategoryId: "Enduro" });

  await act(() => services.network.setOnline(false));

  expect(await screen.findByText("Download needed — connect to get this roadbook")).toBeOnTheScreen();
});

it("has no safety section unless the organiser provides one", async () => {
  await openEvent();

  await selectTab("About");

  expect(await screen.findByText("Gazetted roads and fire trails.")).toBeOnTheScreen();
  expect(screen.queryByText("Safety")).not.toBeOnTheScreen();
});

it("offers no change of category once results are published", async () => {
  await openEvent({ joinedCategoryId: "Enduro", resultsPublishedAt: INITIAL_TIME });

  expect(screen.queryByRole("button", { name: "Event options" })).not.toBeOnTheScreen();
});

it("opens only the https links of an update", async () => {
  const { services } = await openUpdate(
    "[Plain](http://example.com) [Call](tel:000) [Secure](https://example.com/map)",
  );

  for (const label of ["Plain", "Call", "Secure"]) await userEvent.press(screen.getByText(label));

  expect(services.links.openedUrls).toEqual(["https://example.com/map"]);
});

it("shows an image's alternative text instead of loading it", async () => {
  await openUpdate("![Campsite plan](https://example.com/plan.png)");

  expect(screen.getByText("Campsite plan")).toBeOnTheScreen();
});
