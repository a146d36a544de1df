import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

/** iOS has no back button. */
export const describeOnAndroid = Platform.OS === "android" ? describe : describe.skip;

/** Presses Android's back button. As on a phone, an open modal receives the press instead of BackHandler. */
export async function pressHardwareBack(): Promise<void> {
  const modal = screen.container.queryAll(({ type }) => type === "Modal").at(-1);
  if (modal) await fireEvent(modal, "requestClose");
  else await act(() => void DeviceEventEmitter.emit("hardwareBackPress"));
}
