import { act, renderHook } from "@testing-library/react-native";

import { createMemoryServices } from "../../../../test/memory/memoryServices";
import { FakeMap } from "../../../../test/mobile/FakeMap";
import { ServicesContext } from "../contexts/ServicesContext";
import { useNow } from "./useNow";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [true, 1000],
  [false, 0],
])("with isAppActive %s, advances by %d ms in one interval", async (isAppActive, expectedMs) => {
  const services = { ...createMemoryServices(), MapView: FakeMap, DateTimeInput: () => null };
  services.appState.setActive(isAppActive);
  const startedAt = services.clock.now();
  const { result } = await renderHook(() => useNow(1000), {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });

  services.clock.advanceTime(1000);
  await act(() => jest.advanceTimersByTime(1000));

  expect(result.current - startedAt).toBe(expectedMs);
});
