import { useMemo } from "react";

import { useAccount } from "../contexts/AccountContext";
import { useServices } from "../contexts/ServicesContext";
import { createRecorder, type Recorder } from "../recording/recorder";

export function useRecorder(): Recorder {
  const account = useAccount();
  const services = useServices();
  return useMemo(() => createRecorder({ account, services }), [account, services]);
}
