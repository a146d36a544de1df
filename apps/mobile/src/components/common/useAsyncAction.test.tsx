import { notifyManager, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import type { ReactNode } from "react";

import { ToastProvider } from "./ToastProvider";
import { useAsyncAction } from "./useAsyncAction";

// The default timer would deliver state updates after act() has ended.
notifyManager.setScheduler((notify) => notify());

function renderAction(action: () => Promise<unknown>) {
  const client = new QueryClient();
  const wrapper = ({ children }: { children: ReactNode }) => (
    <QueryClientProvider client={client}>
      <ToastProvider>{children}</ToastProvider>
    </QueryClientProvider>
  );
  return renderHook(() => useAsyncAction(action, "Couldn't save."), { wrapper });
}

it("runs the action once for a double tap", async () => {
  const action = jest.fn(async () => {});
  const { result } = await renderAction(action);

  await act(async () => {
    result.current.run();
    result.current.run();
  });

  expect(action).toHaveBeenCalledTimes(1);
});

it("runs the action again after a failure", async () => {
  const action = jest.fn(() => Promise.reject(new Error("Disk is full")));
  const { result } = await renderAction(action);
  await act(async () => result.current.run());

  await act(async () => result.current.run());

  await waitFor(() => expect(action).toHaveBeenCalledTimes(2));
});
