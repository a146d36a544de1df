import { Mutex } from "async-mutex";

type DraftWrite = () => Promise<void>;

/** Serializes the writes of one draft. Each holds the whole draft, so fast typing needs only the latest. */
export function createDraftWriteQueue() {
  const mutex = new Mutex();
  let latestWrite: DraftWrite | null = null;
  return {
    /** Skips `write` if another is scheduled before it starts. */
    scheduleWrite(write: DraftWrite): Promise<void> {
      latestWrite = write;
      return mutex.runExclusive(() => (write === latestWrite ? write() : undefined));
    },
    /** Runs `operation` after the scheduled writes, so that none of them restores a saved or discarded draft. */
    runAfterWrites: <Result>(operation: () => Promise<Result>): Promise<Result> => mutex.runExclusive(operation),
  };
}
