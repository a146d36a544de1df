import { type ChildProcess, execFile, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";

import { createConnection } from "mysql2/promise";

const DEFAULT_DATABASE_URL = "mysql://root@127.0.0.1:3306/gravelnote";
const SERVER_DIRECTORY = path.join(__dirname, "../apps/server");
const LISTENING_PATTERN = /msg=listening address=127\.0\.0\.1:(\d+)/;

const runProgram = promisify(execFile);

type InstallationOptions = {
  /** Any database of the MySQL server to use. Defaults to DATABASE_URL. */
  mysqlUrl?: string;
  /** The origins of browser clients, for CORS. */
  allowedOrigins?: string[];
};

type ProcessOptions = {
  /** Defaults to a free port. */
  port?: number;
  /** On Linux, the process crashes if it allocates more. */
  memoryLimitMb?: number;
  /** Whether the server's error log goes to the console. Defaults to true. */
  printsErrors?: boolean;
};

export type GoServerInstallation = Awaited<ReturnType<typeof installGoServer>>;
export type GoServerProcess = Awaited<ReturnType<GoServerInstallation["startProcess"]>>;
export type GoServer = Awaited<ReturnType<typeof startGoServer>>;

/** Builds and starts one process of the real server on loopback, with a temporary database. */
export async function startGoServer(options: InstallationOptions & ProcessOptions = {}) {
  const { startProcess, remove, ...installation } = await installGoServer(options);
  const { url, processId } = await startProcess(options);
  return { ...installation, url, processId, stop: remove };
}

/** Builds the real server, and reserves a temporary database and a media directory that its processes share. */
export async function installGoServer({ mysqlUrl, allowedOrigins = [] }: InstallationOptions) {
  const directory = await mkdtemp(path.join(tmpdir(), "gravelnote-server-"));
  const executable = path.join(directory, "server");
  const mediaDirectory = path.join(directory, "media");
  const databaseUrl = createTemporaryDatabaseUrl(mysqlUrl || process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    HOST: "127.0.0.1",
    MEDIA_DIRECTORY: mediaDirectory,
    CORS_ALLOWED_ORIGINS: allowedOrigins.join(","),
  };
  const stopFunctions: (() => Promise<void>)[] = [];
  await runProgram("go", ["build", "-o", executable, "./cmd/server"], { cwd: SERVER_DIRECTORY });

  async function startProcess({ port = 0, memoryLimitMb, printsErrors = true }: ProcessOptions = {}) {
    // Thread stacks count towards the data limit, and take their size from the stack limit.
    const limits = memoryLimitMb ? `ulimit -s 1024 && ulimit -d ${memoryLimitMb * 1024} &&` : "";
    const child = spawn("sh", ["-c", `${limits} exec "$0"`, executable], {
      env: { ...env, PORT: String(port) },
      stdio: ["ignore", "pipe", "inherit"],
    });
    const closed = once(child, "close");
    async function stop(signal: NodeJS.Signals = "SIGTERM"): Promise<void> {
      child.kill(signal);
      await closed;
    }
    stopFunctions.push(stop);
    const listeningPort = await waitForPort(child, printsErrors);
    return { url: `http://127.0.0.1:${listeningPort}`, port: listeningPort, processId: child.pid, stop };
  }

  return {
    databaseUrl,
    mediaDirectory,
    startProcess,
    /** Runs an operator subcommand against the database, and returns its output. */
    runCommand: async (...args: string[]) => (await runProgram(executable, args, { env })).stdout.trim(),
    /** Stops every process, drops the database and deletes the files. */
    async remove(): Promise<void> {
      await Promise.all(stopFunctions.map((stop) => stop()));
      await dropDatabase(databaseUrl);
      await rm(directory, { recursive: true });
    },
  };
}

function createTemporaryDatabaseUrl(mysqlUrl: string): string {
  const url = new URL(mysqlUrl);
  url.pathname = `/gravelnote_test_${randomUUID().replaceAll("-", "")}`;
  return url.toString();
}

/** Reads the server's log for as long as it runs. */
function waitForPort(child: ChildProcess & { stdout: NodeJS.ReadableStream }, printsErrors: boolean): Promise<number> {
  return new Promise((resolve, reject) => {
    child.once("exit", (exitCode) => reject(new Error(`the Go server exited with code ${exitCode} before listening`)));
    createInterface({ input: child.stdout }).on("line", (line) => {
      const port = LISTENING_PATTERN.exec(line)?.[1];
      if (port) resolve(Number(port));
      if (printsErrors && line.includes("level=ERROR")) console.error(line);
    });
  });
}

async function dropDatabase(databaseUrl: string): Promise<void> {
  const connection = await createConnection(databaseUrl);
  await connection.query("DROP DATABASE ??", [new URL(databaseUrl).pathname.slice(1)]);
  await connection.end();
}
