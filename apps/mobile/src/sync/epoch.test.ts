import { cp, rm } from "node:fs/promises";

import { createConnection, type RowDataPacket } from "mysql2/promise";
import { expect, it, vi } from "vitest";

import { saveTestRide } from "../../../../test/memory/testRides";
import { getTitle, takeSnapshot } from "../../../../test/sync/phoneSnapshot";
import { setUpSyncSuite } from "../../../../test/sync/syncSuite";
import { CAPTIVE_PORTAL_PAGE } from "../../../../test/sync/testNetwork";

const { signUpPhone, getServer } = setUpSyncSuite();

/** Copies the server's tables and files. The returned function restores them and rotates the epoch. */
async function takeBackup(): Promise<() => Promise<void>> {
  const { databaseUrl, mediaDirectory, runCommand } = getServer();
  const backupDirectory = `${mediaDirectory}-backup`;
  const connection = await createConnection(databaseUrl);
  const [tables] = await connection.query<RowDataPacket[]>(
    `SELECT table_name AS name, JSON_ARRAYAGG(column_name) AS columns FROM information_schema.columns
     WHERE table_schema = DATABASE() AND generation_expression = '' GROUP BY table_name`,
  );
  for (const { name, columns } of tables) {
    await connection.query("CREATE TEMPORARY TABLE ?? SELECT ?? FROM ??", [`backup_${name}`, columns, name]);
  }
  await cp(mediaDirectory, backupDirectory, { recursive: true });

  return async () => {
    await connection.query("SET foreign_key_checks = 0");
    for (const { name, columns } of tables) {
      await connection.query("DELETE FROM ??", [name]);
      await connection.query("INSERT INTO ?? (??) SELECT * FROM ??", [name, columns, `backup_${name}`]);
    }
    await connection.end();
    await rm(mediaDirectory, { recursive: true });
    await cp(backupDirectory, mediaDirectory, { recursive: true });
    await rm(backupDirectory, { recursive: true });
    await runCommand("rotate-sync-epoch");
  };
}

it("resends the records, tracks and photos that a restored backup lacks", async () => {
  const { phone, addPhone } = await signUpPhone();
  const restoreBackup = await takeBackup();
  await saveTestRide(phone, { pointCount: 2_500, notes: ["Gate"], photoCount: 1 });
  await phone.sync();
  const saved = await takeSnapshot(phone);
  await restoreBackup();
  await phone.sync();
  await phone.sync();
  expect(await takeSnapshot(await addPhone())).toEqual(saved);
});

it("repeats an edit and a deletion that a restored backup lacks", async () => {
  const { phone, addPhone } = await signUpPhone();
  const edited = await saveTestRide(phone);
  const deleted = await saveTestRide(phone, { photoCount: 1 });
  await phone.sync();
  const restoreBackup = await takeBackup();
  await phone.account.rides.renameRide(edited.id, "After the backup");
  await phone.account.rides.deleteRide(deleted.id);
  await phone.sync();
  const saved = await takeSnapshot(phone);
  await restoreBackup();
  await phone.sync();
  await phone.sync();
  expect(await takeSnapshot(await addPhone())).toEqual(saved);
  expect(await phone.account.syncStates.getSummary()).toMatchObject({ unsentOtherCount: 0, errorCount: 0 });
});

it("resends a ride that this phone only downloaded", async () => {
  const { phone: lostPhone, addPhone } = await signUpPhone();
  const survivor = await addPhone();
  const restoreBackup = await takeBackup();
  await saveTestRide(lostPhone, { photoCount: 1 });
  await lostPhone.sync();
  await survivor.sync();
  await restoreBackup();
  await survivor.sync();
  await survivor.sync();
  expect(await takeSnapshot(await addPhone())).toEqual(await takeSnapshot(lostPhone));
});

it("starts the resend by itself when a push reveals the new epoch", async () => {
  const { phone, addPhone } = await signUpPhone();
  const restoreBackup = await takeBackup();
  const { id } = await saveTestRide(phone, { title: "Lost with the backup" });
  await phone.sync();
  await saveTestRide(phone);
  await restoreBackup();
  phone.network.intercept("GET /sync/pull", async () => CAPTIVE_PORTAL_PAGE);
  await phone.sync();
  await vi.advanceTimersByTimeAsync(1_000);
  await phone.waitUntilIdle();
  expect(await getTitle(await addPhone(), id)).toBe("Lost with the backup");
});

it("resends the rides of an account that a restored backup lacks, after a new sign-up", async () => {
  const restoreBackup = await takeBackup();
  const { phone, credentials, addPhone } = await signUpPhone();
  await saveTestRide(phone, { photoCount: 1 });
  await phone.sync();
  const saved = await takeSnapshot(phone);
  await restoreBackup();
  await phone.sync();
  await phone.session.actions.signUp({ ...credentials, email: credentials.email.toUpperCase() });
  await phone.waitUntilIdle();
  await phone.sync();
  expect(await takeSnapshot(await addPhone())).toEqual(saved);
});
