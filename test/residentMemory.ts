import { execFile } from "node:child_process";
import { promisify } from "node:util";

const SAMPLE_INTERVAL_MS = 250;

async function readResidentMb(processId: number | undefined): Promise<number> {
  const { stdout } = await promisify(execFile)("ps", ["-o", "rss=", "-p", String(processId)]);
  return Number(stdout) / 1024;
}

/** Samples a process's resident memory. The returned function stops sampling and resolves to the peak in MB. */
export function watchResidentMemory(processId: number | undefined): () => Promise<number> {
  const samples: Promise<number>[] = [];
  const timer = setInterval(() => samples.push(readResidentMb(processId)), SAMPLE_INTERVAL_MS);
  return async () => {
    clearInterval(timer);
    return Math.max(...(await Promise.all([...samples, readResidentMb(processId)])));
  };
}
