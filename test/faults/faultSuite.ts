import { afterAll, beforeAll } from "vitest";

import { type GoServerInstallation, installGoServer } from "../goServer";
import { type PrivateMysql, startPrivateMysql } from "./privateMysql";

/** Gives the calling test file a MySQL server of its own, and the Go server with no process started. */
export function setUpFaultSuite() {
  let mysql: PrivateMysql;
  let installation: GoServerInstallation;

  beforeAll(async () => {
    mysql = await startPrivateMysql();
    installation = await installGoServer({ mysqlUrl: mysql.url });
  });
  afterAll(async () => {
    try {
      await installation?.remove();
    } finally {
      await mysql?.remove();
    }
  });

  return () => ({ mysql, installation });
}
