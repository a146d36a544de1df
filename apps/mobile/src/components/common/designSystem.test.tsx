import { act, fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { colorScheme } from "nativewind";
import { type ReactNode, useState } from "react";

import { pressButton } from "../../../../../test/mobile/renderApp";
import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";
import { Card } from "./Card";
import { ConfirmDialog } from "./ConfirmDialog";
import { Photo } from "./Photo";
import { ToastOutlet } from "./ToastOutlet";
import { ToastProvider, useShowToast } from "./ToastProvider";

function SheetWithDialog({ onClose = () => {} }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const showToast = useShowToast();
  return (
    <BottomSheet title="Waypoint" onClose={onClose}>
      <Button label="Remove" onPress={() => setIsConfirming(true)} />
      <Button label="Fail" onPress={() => showToast({ tone: "danger", message: "Couldn't save" })} />
      {isConfirming && (
        <ConfirmDialog
          title="Remove it?"
          message="It's gone for good."
          confirmLabel="Yes"
          onConfirm={onClose}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </BottomSheet>
  );
}

function renderWithToasts(content: ReactNode) {
  return render(
    <ToastProvider>
      {content}
      <ToastOutlet />
    </ToastProvider>,
  );
}

it.each([
  ["light", "rgba(255, 255, 255, 1)"],
  ["dark", "rgba(34, 31, 28, 1)"],
] as const)("resolves a colour class in the %s scheme", async (scheme, backgroundColor) => {
  await act(() => colorScheme.set(scheme));

  await render(
    <Card accessibilityLabel="Ride" onPress={() => {}}>
      {null}
    </Card>,
  );

  expect(screen.getByRole("button")).toHaveStyle({ backgroundColor });
});

it("ignores a press on a loading button", async () => {
  const onPress = jest.fn();
  await render(<Button label="Save" isLoading onPress={onPress} />);

  await userEvent.press(screen.getByRole("button"));

  expect(onPress).not.toHaveBeenCalled();
});

it("explains a photo that fails to decode", async () => {
  await render(<Photo uri="file:///photo.jpg" accessibilityLabel="Photo" hasStatusText className="h-24" />);

  for (const image of screen.container.queryAll(({ type }) => type === "Image")) await fireEvent(image, "error");

  expect(screen.getByText("Can't show this photo")).toBeOnTheScreen();
});

describe("a dialog inside a sheet", () => {
  const listModals = () => screen.container.queryAll(({ type }) => type === "Modal");

  it("shares the sheet's native modal", async () => {
    await renderWithToasts(<SheetWithDialog />);

    await pressButton("Remove");

    expect(screen.getByText("Remove it?")).toBeOnTheScreen();
    expect(listModals()).toHaveLength(1);
  });

  it("hides the sheet from screen readers", async () => {
    await renderWithToasts(<SheetWithDialog />);

    await pressButton("Remove");

    expect(screen.queryByRole("button", { name: "Remove" })).toBeNull();
  });

  it("closes alone on the Android back button", async () => {
    const onClose = jest.fn();
    await renderWithToasts(<SheetWithDialog onClose={onClose} />);
    await pressButton("Remove");

    await fireEvent(screen.getByLabelText("Waypoint"), "requestClose");

    expect(screen.queryByText("Remove it?")).toBeNull();
    expect(onClose).not.toHaveBeenCalled();
  });
});

it("shows a toast once, above an open sheet", async () => {
  await renderWithToasts(<SheetWithDialog />);

  await pressButton("Fail");

  expect(screen.getByLabelText("Waypoint")).toContainElement(screen.getByText("Couldn't save"));
});
