import { MAX_EVENT_CATEGORY_COUNT } from "@gravelnote/domain/limits";
import { screen, waitFor } from "@testing-library/react-native";

import {
  chooseItemAction,
  createDraftPhone,
  createLiveEventPhone,
  listItemNames,
  openConsole,
} from "../../../../../../test/mobile/organiserConsole";
import { fillField, pressButton } from "../../../../../../test/mobile/renderApp";

it("moves a category down", async () => {
  const phone = await createDraftPhone();
  await phone.categories.addCategory(phone.eventId, "Enduro");
  await openConsole(phone, /^Categories/);
  await chooseItemAction("Open", "Move down");
  await waitFor(() => expect(listItemNames()).toEqual(["Enduro", "Open"]));
});

it("offers no move past either end", async () => {
  await openConsole(await createDraftPhone(), /^Categories/, "More actions for Open");
  await screen.findByRole("button", { name: "Edit" });
  expect(screen.queryByRole("button", { name: /^Move / })).toBeNull();
});

it("refuses the name of another category, whatever its case", async () => {
  await openConsole(await createDraftPhone(), /^Categories/, "Add category");
  await fillField("Category name", " open ");
  await pressButton("Save");
  expect(await screen.findByText("Another category has that name")).toBeOnTheScreen();
});

it("explains why a category with entrants stays", async () => {
  await openConsole(await createLiveEventPhone([{}]), /^Categories/, "More actions for Open");
  expect(await screen.findByText("A category with entrants can't be removed.")).toBeOnTheScreen();
});

it("names the limit once the list is full", async () => {
  const phone = await createDraftPhone();
  for (let count = 1; count < MAX_EVENT_CATEGORY_COUNT; count++) {
    await phone.categories.addCategory(phone.eventId, `Class ${count}`);
  }
  await openConsole(phone, /^Categories/);
  expect(await screen.findByText(/^Limit of 50 reached/)).toBeOnTheScreen();
});
