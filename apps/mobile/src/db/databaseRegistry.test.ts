import { expect, it, vi } from "vitest";

import { createMemoryServices } from "../../../../test/memory/memoryServices";
import { openTestAccount } from "../../../../test/memory/testAccount";
import { createNodeSqliteDriver } from "../../../../test/nodeSqliteDriver";
import { createDatabaseRegistry } from "./databaseRegistry";

it("shares one connection between concurrent callers", async () => {
  const registry = createDatabaseRegistry(createNodeSqliteDriver());
  const [first, second] = await Promise.all([registry.openAccountDatabase("a"), registry.openAccountDatabase("a")]);
  expect(first).toBe(second);
});

it("tries again after a failed open", async () => {
  const driver = createNodeSqliteDriver();
  vi.spyOn(driver, "openConnection").mockRejectedValueOnce(new Error("File is locked"));
  const registry = createDatabaseRegistry(driver);
  await expect(registry.openDeviceDatabase()).rejects.toThrow("File is locked");
  await expect(registry.openDeviceDatabase()).resolves.toBeDefined();
});

it("has no current account database before a sign-in", async () => {
  expect(await createDatabaseRegistry(createNodeSqliteDriver()).openCurrentAccountDatabase()).toBeNull();
});

it("finds the current account database without the token", async () => {
  const services = createMemoryServices();
  const account = await openTestAccount(services);
  services.secureStorage.secrets.clear();
  expect(await services.databases.openCurrentAccountDatabase()).toBe(account.database);
});

it("does not open the current account database again after its deletion", async () => {
  const services = createMemoryServices();
  const account = await openTestAccount(services);
  await services.databases.deleteAccountDatabase(account.id);
  expect(await services.databases.openCurrentAccountDatabase()).toBeNull();
});
