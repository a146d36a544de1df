import { act, render } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { BottomSheet } from "./BottomSheet";
import { ToastProvider } from "./ToastProvider";

async function dragSheet(endEvent: { translationY: number; velocityY: number; state?: State }) {
  const onClose = jest.fn();
  await render(
    <ToastProvider>
      <BottomSheet title="Waypoint" onClose={onClose}>
        {null}
      </BottomSheet>
    </ToastProvider>,
  );
  await act(async () => {
    fireGestureHandler(getByGestureTestId("sheet-drag"), [{ state: State.ACTIVE }, { state: State.END, ...endEvent }]);
  });
  return onClose;
}

it("closes after a long drag down", async () => {
  expect(await dragSheet({ translationY: 120, velocityY: 0 })).toHaveBeenCalledTimes(1);
});

it("closes after a short, fast drag down", async () => {
  expect(await dragSheet({ translationY: 30, velocityY: 1_500 })).toHaveBeenCalledTimes(1);
});

it("stays open after a short, slow drag", async () => {
  expect(await dragSheet({ translationY: 30, velocityY: 100 })).not.toHaveBeenCalled();
});

it("stays open when the system cancels the drag", async () => {
  expect(await dragSheet({ translationY: 120, velocityY: 0, state: State.CANCELLED })).not.toHaveBeenCalled();
});
