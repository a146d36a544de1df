import { startFakeApi } from "../fake-api/startFakeApi";
import { seedSampleData } from "../seed/seedSampleData";
import { getRequiredVariable, loadEnvironment } from "./environment";
import { runAppProcesses } from "./runAppProcesses";

async function startWithFakeApi(): Promise<void> {
  loadEnvironment();
  // Like the Go server, it listens on every interface unless HOST is set, so that a phone can reach it.
  const api = await startFakeApi({ port: Number(getRequiredVariable("PORT")), host: process.env.HOST || "::" });
  await seedSampleData(api.url);
  process.exitCode = await runAppProcesses([]);
  await api.stop();
}

void startWithFakeApi();
