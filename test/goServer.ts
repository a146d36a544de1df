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

export type GoServerOptions = {
  /** Defaults to a free port. */
  port?: number;
  /** The origins of browser clients, for CORS. */
  allowedOrigins?: string[];
};

export type GoServer = {
  url: string;
  databaseUrl: string;
  mediaDirectory: string;
  processId: number | undefined;
  /** Runs an operator subcommand against the server's database, and returns its output. */
  runCommand(...args: string[]): Promise<string>;
  /** Stops the server, drops its database and deletes its files. */
  stop(): Promise<void>;
};

/** Builds and starts the real server on loopback, with a temporary database on the MySQL of DATABASE_URL. */
export async function startGoServer({ port = 0, allowedOrigins = [] }: GoServerOptions = {}): Promise<GoServer> {
  const directory = await mkdtemp(path.join(tmpdir(), "gravelnote-server-"));
  const executable = path.join(directory, "server");
  const mediaDirectory = path.join(directory, "media");
  const databaseUrl = createTemporaryDatabaseUrl();
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    HOST: "127.0.0.1",
    PORT: String(port),
    MEDIA_DIRECTORY: mediaDirectory,
    CORS_ALLOWED_ORIGINS: allowedOrigins.join(","),
  };

  await runProgram("go", ["build", "-o", executable, "./cmd/server"], { cwd: SERVER_DIRECTORY });
  const child = spawn(executable, { env, stdio: ["ignore", "pipe", "inherit"] });
  const closed = once(child, "close");
  const listeningPort = await waitForPort(child);

  return {
    url: `http://127.0.0.1:${listeningPort}`,
    databaseUrl,
    mediaDirectory,
    processId: child.pid,
    runCommand: async (...args) => (await runProgram(executable, args, { env })).stdout.trim(),
    async stop() {
      child.kill("SIGTERM");
      await closed;
      await dropDatabase(databaseUrl);
      await rm(directory, { recursive: true });
    },
  };
}

function createTemporaryDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname = `/gravelnote_test_${randomUUID().replaceAll("-", "")}`;
  return url.toString();
}

/** Reads the server's log for as long as it runs, and forwards its errors. */
function waitForPort(child: ChildProcess & { stdout: NodeJS.ReadableStream }): Promise<number> {
  return new Promise((resolve, reject) => {
    child.once("exit", (exitCode) => reject(new Error(`the Go server exited with code ${exitCode} before listening`)));
    createInterface({ input: child.stdout }).on("line", (line) => {
      const port = LISTENING_PATTERN.exec(line)?.[1];
      if (port) resolve(Number(port));
      if (line.includes("level=ERROR")) console.error(line);
    });
  });
}

async function dropDatabase(databaseUrl: string): Promise<void> {
  const connection = await createConnection(databaseUrl);
  await connection.query("DROP DATABASE ??", [new URL(databaseUrl).pathname.slice(1)]);
  await connection.end();
}
