import { beforeAll, describe } from "vitest";

import { startFakeApi } from "../../dev/fake-api/startFakeApi";
import { startGoServer } from "../goServer";

export type ContractTarget = { url: string; rotateSyncEpoch(): unknown; stop(): Promise<void> };

async function startGoTarget(): Promise<ContractTarget> {
  const server = await startGoServer();
  return { ...server, rotateSyncEpoch: () => server.runCommand("rotate-sync-epoch") };
}

const TARGETS: { name: string; start(): Promise<ContractTarget> }[] = [
  { name: "the Go server", start: startGoTarget },
  { name: "the fake API", start: startFakeApi },
];

/** Declares the same tests for the Go server and the fake API. `getTarget` works once a test is running. */
export function describeContract(declareTests: (getTarget: () => ContractTarget) => void): void {
  describe.each(TARGETS)("$name", ({ start }) => {
    let target: ContractTarget;
    beforeAll(async () => {
      target = await start();
      return () => target.stop();
    });
    declareTests(() => target);
  });
}
