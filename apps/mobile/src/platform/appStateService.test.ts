import { AppState } from "react-native";

import { createAppStateService } from "./appStateService";

test.each([
  ["active", true],
  ["inactive", false],
  ["background", false],
] as const)("reports the state %s as isActive %s", (state, expected) => {
  const appState = createAppStateService();
  const onChange = jest.fn();
  appState.subscribe(onChange);

  Object.assign(AppState, { currentState: state });
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

  expect(appState.isActive()).toBe(expected);
  expect(onChange).toHaveBeenCalledWith(expected);
});
