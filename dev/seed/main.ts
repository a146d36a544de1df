import { getLocalApiUrl, loadEnvironment } from "../start/environment";
import { seedSampleData } from "./seedSampleData";

loadEnvironment();
const apiUrl = getLocalApiUrl();
seedSampleData(apiUrl).catch((error: Error) => {
  console.error(`Seeding ${apiUrl} failed: ${error.message}. Is npm run dev running?`);
  process.exitCode = 1;
});
