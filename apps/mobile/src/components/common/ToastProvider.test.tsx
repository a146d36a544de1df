import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { Button } from "./Button";
import { ToastOutlet } from "./ToastOutlet";
import { ToastProvider, useShowToast } from "./ToastProvider";

function LogButton() {
  const showToast = useShowToast();
  return <Button label="Log" onPress={() => showToast({ message: "CP1 logged" })} />;
}

function Screen({ hasNestedOutlet }: { hasNestedOutlet: boolean }) {
  return (
    <ToastProvider>
      <LogButton />
      <ToastOutlet />
      {hasNestedOutlet && <ToastOutlet isNested />}
    </ToastProvider>
  );
}

it("dismisses a confirmation 3 s after it was shown, although another outlet took it over", async () => {
  jest.useFakeTimers();
  await render(<Screen hasNestedOutlet={false} />);
  await fireEvent.press(screen.getByRole("button"));
  await act(() => jest.advanceTimersByTime(2_000));
  await screen.rerender(<Screen hasNestedOutlet />);
  expect(screen.getByText("CP1 logged")).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTime(1_000));

  expect(screen.queryByText("CP1 logged")).not.toBeOnTheScreen();
});
