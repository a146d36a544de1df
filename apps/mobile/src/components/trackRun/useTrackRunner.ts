import { useMemo } from "react";

import { useAccount } from "../../contexts/AccountContext";
import { useRecorder } from "../../hooks/useRecorder";
import { createTrackRunner } from "../../recording/trackRunner";

export function useTrackRunner() {
  const account = useAccount();
  const recorder = useRecorder();
  return useMemo(() => createTrackRunner({ account, recorder }), [account, recorder]);
}
