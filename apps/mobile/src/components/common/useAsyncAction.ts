import { useMutation } from "@tanstack/react-query";
import { useCallback, useRef } from "react";

import { useShowToast } from "./ToastProvider";

/**
 * Runs `action` with a pending flag, and shows `failureMessage` as a toast if it rejects. `run` does nothing while the
 * action is running: a double tap can arrive before `isPending` has disabled the button.
 */
export function useAsyncAction<Input = void>(
  action: (input: Input) => Promise<unknown>,
  failureMessage: string | ((error: Error) => string),
) {
  const showToast = useShowToast();
  const isRunningRef = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => action(input),
    networkMode: "always",
    gcTime: 0,
    onSettled() {
      isRunningRef.current = false;
    },
    onError(error) {
      showToast({
        tone: "danger",
        message: typeof failureMessage === "string" ? failureMessage : failureMessage(error),
      });
    },
  });
  const run = useCallback(
    (input: Input) => {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      mutate(input);
    },
    [mutate],
  );
  return { run, isPending };
}
