import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";

import { createMemoryServices } from "../../../../test/memory/memoryServices";
import { createNetworkService } from "./networkService";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(async () => {}),
}));

const netInfo = jest.mocked(NetInfo);

function setUpService() {
  jest.clearAllMocks();
  const { appState } = createMemoryServices();
  return { appState, network: createNetworkService({ appState }) };
}

/** isInternetReachable stays false on iOS while the probe is disabled. */
function reportConnection(isConnected: boolean | null): void {
  netInfo.addEventListener.mock.lastCall?.[0]({ isConnected, isInternetReachable: false } as NetInfoState);
}

test("disables the reachability probe", () => {
  setUpService();
  expect(netInfo.configure.mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])("with isConnected %s, isOnline returns %s", (isConnected, expected) => {
  const { network } = setUpService();
  reportConnection(isConnected);
  expect(network.isOnline()).toBe(expected);
});

test("notifies a subscriber only of changes", () => {
  const onChange = jest.fn();
  setUpService().network.subscribe(onChange);
  for (const isConnected of [true, false, false, true]) reportConnection(isConnected);
  expect(onChange.mock.calls).toEqual([[false], [true]]);
});

test("stops notifying after unsubscribe", () => {
  const onChange = jest.fn();
  const unsubscribe = setUpService().network.subscribe(onChange);
  unsubscribe();
  reportConnection(false);
  expect(onChange).not.toHaveBeenCalled();
});

test("refreshes the state on foreground", () => {
  const { appState } = setUpService();
  appState.setActive(false);
  appState.setActive(true);
  expect(netInfo.refresh).toHaveBeenCalledTimes(1);
});
