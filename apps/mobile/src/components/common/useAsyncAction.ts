import { useMutation } from "@tanstack/react-query";

import { useShowToast } from "./ToastProvider";

/** Runs `action` with a pending flag, and shows `failureMessage` as a toast if it rejects. */
export function useAsyncAction<Input = void>(
  action: (input: Input) => Promise<unknown>,
  failureMessage: string | ((error: Error) => string),
) {
  const showToast = useShowToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => action(input),
    networkMode: "always",
    gcTime: 0,
    onError(error) {
      showToast({
        tone: "danger",
        message: typeof failureMessage === "string" ? failureMessage : failureMessage(error),
      });
    },
  });
  return { run: mutate, isPending };
}
