import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

import { createDraftPhone, openConsole } from "../../../../../../test/mobile/organiserConsole";
import { fillField, pressButton } from "../../../../../../test/mobile/renderApp";

const DISCARD_QUESTION = "Discard your changes?";

function pressBackOnScreen(): void {
  DeviceEventEmitter.emit("hardwareBackPress");
}

/** Android sends the button to the open modal, and not to `BackHandler`. */
async function pressBackOnSheet(sheetTitle: string): Promise<void> {
  await fireEvent(screen.getByLabelText(sheetTitle), "requestClose");
}

if (Platform.OS === "android") {
  describe("on a form screen", () => {
    it.each([
      { label: "Description", buttonNames: [/^Details, hours and safety/] },
      { label: "Message", buttonNames: [/^Updates/, "Write an update"] },
      { label: "Code", buttonNames: [/^Tracks and checkpoints/, /^Morning/, "Add checkpoint"] },
    ])("keeps a typed $label behind a question", async ({ label, buttonNames }) => {
      await openConsole(await createDraftPhone(), ...buttonNames);
      await fillField(label, "Ford");
      pressBackOnScreen();
      await pressButton("Keep editing");
      expect(await screen.findByLabelText(label)).toHaveDisplayValue("Ford");
    });

    it("leaves once the text is discarded", async () => {
      await openConsole(await createDraftPhone(), /^Updates/, "Write an update");
      await fillField("Title", "Ford");
      pressBackOnScreen();
      await pressButton("Discard");
      expect(await screen.findByText("No updates yet")).toBeOnTheScreen();
    });

    it("leaves without a question when nothing was typed", async () => {
      await openConsole(await createDraftPhone(), /^Updates/, "Write an update");
      await screen.findByLabelText("Title");
      pressBackOnScreen();
      expect(await screen.findByText("No updates yet")).toBeOnTheScreen();
    });
  });
}

describe("on a form sheet", () => {
  it.each([
    { label: "Track name", title: "New track", buttonNames: [/^Tracks and checkpoints/, "Add track"] },
    { label: "Category name", title: "New category", buttonNames: [/^Categories/, "Add category"] },
  ])("keeps a typed $label after two presses", async ({ label, title, buttonNames }) => {
    await openConsole(await createDraftPhone(), ...buttonNames);
    await fillField(label, "Ford");
    await pressBackOnSheet(title);
    await screen.findByText(DISCARD_QUESTION);
    await pressBackOnSheet(title);
    await waitFor(() => expect(screen.queryByText(DISCARD_QUESTION)).toBeNull());
    expect(screen.getByLabelText(label)).toHaveDisplayValue("Ford");
  });
});
