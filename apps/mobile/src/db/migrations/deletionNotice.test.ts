import { expect, it } from "vitest";

import { createMemoryServices } from "../../../../../test/memory/memoryServices";
import { createNodeSqliteDriver } from "../../../../../test/nodeSqliteDriver";
import { createSessionStorage } from "../../auth/sessionStorage";
import { openDatabase } from "../openDatabase";
import { createCurrentAccountTable } from "./device";

it("keeps the account that release 1.0.0 signed in", async () => {
  const driver = createNodeSqliteDriver();
  const database = await openDatabase(driver, "device.db", [createCurrentAccountTable]);
  await database.runStatement("INSERT INTO current_account VALUES (1, 'rider', 'rider@example.com', 'active')");

  const storage = createSessionStorage(createMemoryServices({ driver }));

  expect(await storage.getAccount()).toEqual({ id: "rider", email: "rider@example.com", status: "active" });
});
