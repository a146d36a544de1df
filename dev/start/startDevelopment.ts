import { once } from "node:events";
import { connect } from "node:net";

import { getRequiredVariable, loadEnvironment } from "./environment";
import { PREVIEW_ORIGIN, runAppProcesses } from "./runAppProcesses";

const MYSQL_DEFAULT_PORT = 3306;
const CONNECT_TIMEOUT_MS = 5000;

async function assertMysqlReachable(databaseUrl: URL): Promise<void> {
  const port = Number(databaseUrl.port || MYSQL_DEFAULT_PORT);
  const socket = connect(port, databaseUrl.hostname);
  try {
    await once(socket, "connect", { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
  } catch {
    throw new Error(
      `MySQL is unreachable at ${databaseUrl.hostname}:${port}. Start it, or copy .env.example to .env and change ` +
        "DATABASE_URL. To run without MySQL, use npm run dev:fake-api.",
    );
  } finally {
    socket.destroy();
  }
}

async function startDevelopment(): Promise<void> {
  loadEnvironment();
  await assertMysqlReachable(new URL(getRequiredVariable("DATABASE_URL")));
  process.exitCode = await runAppProcesses([
    {
      name: "server",
      command: "go run ./cmd/server",
      cwd: "apps/server",
      env: { CORS_ALLOWED_ORIGINS: PREVIEW_ORIGIN },
    },
  ]);
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
