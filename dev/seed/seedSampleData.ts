import { createHttpCaller, signUp } from "../../test/httpSession";
import { seedHistory } from "./seedHistory";
import { seedSampleEvents } from "./seedSampleEvents";
import { ORGANISER_LOGIN, RIDER_LOGIN } from "./testLogins";

async function hasTestLogins(apiUrl: string): Promise<boolean> {
  const { email, password } = RIDER_LOGIN;
  return (await createHttpCaller(apiUrl).sendJson("POST", "/auth/login", { email, password })).status === 200;
}

/** Creates the test logins and their data through the HTTP API, unless they exist, and prints the logins. */
export async function seedSampleData(apiUrl: string): Promise<void> {
  if (!(await hasTestLogins(apiUrl))) {
    const rider = await signUp(apiUrl, RIDER_LOGIN);
    const organiser = await signUp(apiUrl, ORGANISER_LOGIN);
    await seedHistory(rider);
    await seedSampleEvents(apiUrl, { organiser, rider });
  }
  for (const { email, password } of [RIDER_LOGIN, ORGANISER_LOGIN]) console.log(`  Login    ${email} / ${password}`);
}
