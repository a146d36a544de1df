import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir, userInfo } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import getPort from "get-port";

const runProgram = promisify(execFile);

export type PrivateMysql = Awaited<ReturnType<typeof startPrivateMysql>>;

/** Starts a MySQL server that the test may kill. It needs mysqld, mysqladmin, mysqldump and mysql on PATH. */
export async function startPrivateMysql() {
  const directory = await mkdtemp(path.join(tmpdir(), "gravelnote-mysql-"));
  const port = await getPort({ host: "127.0.0.1" });
  const backupPath = path.join(directory, "backup.sql");
  const serverOptions = ["--no-defaults", `--user=${userInfo().username}`, `--datadir=${directory}/data`];
  const clientOptions = ["--no-defaults", "--host=127.0.0.1", `--port=${port}`, "--user=root"];

  async function startProcess(): Promise<() => Promise<void>> {
    const networkOptions = ["--bind-address=127.0.0.1", `--port=${port}`, `--socket=${directory}/socket`];
    const child = spawn("mysqld", [...serverOptions, ...networkOptions, "--mysqlx=OFF"], { stdio: "ignore" });
    const closed = once(child, "close");
    await runProgram("mysqladmin", [...clientOptions, "--wait=24", "ping"]);
    return async () => {
      child.kill("SIGKILL");
      await closed;
    };
  }

  await runProgram("mysqld", [...serverOptions, "--initialize-insecure"]);
  let killProcess = await startProcess();

  return {
    url: `mysql://root@127.0.0.1:${port}/mysql`,
    /** Sends SIGKILL, and resolves once crash recovery has finished. */
    async killAndRestart(): Promise<void> {
      await killProcess();
      killProcess = await startProcess();
    },
    /** Dumps a database as docs/server.md describes. The returned function replaces the database with the dump. */
    async dumpDatabase(databaseUrl: string): Promise<() => Promise<void>> {
      const name = new URL(databaseUrl).pathname.slice(1);
      const dumpOptions = ["--single-transaction", "--hex-blob", `--result-file=${backupPath}`];
      await runProgram("mysqldump", [...clientOptions, ...dumpOptions, name]);
      return async () => {
        await runProgram("mysql", [...clientOptions, "--execute", `DROP DATABASE ${name}; CREATE DATABASE ${name}`]);
        await runProgram("mysql", [...clientOptions, "--execute", `source ${backupPath}`, name]);
      };
    },
    async remove(): Promise<void> {
      await killProcess();
      await rm(directory, { recursive: true });
    },
  };
}
