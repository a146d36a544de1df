import type { Page } from "@playwright/test";

type DatabaseFault = "stall" | "fail" | "empty";

/** Makes the SQL statements that end with `sqlSuffix` stall, fail or return no rows, until the next launch. */
export function injectDatabaseFault(page: Page, sqlSuffix: string, fault: DatabaseFault): Promise<void> {
  // The preview's SQLite runs in a worker, which receives each statement's text as `data.source`.
  return page.evaluate(
    (options) => {
      const { postMessage } = Worker.prototype;
      Worker.prototype.postMessage = function (message) {
        if (message.data?.source?.endsWith(options.sqlSuffix)) {
          if (options.fault === "stall") return;
          message.data.source += options.fault === "empty" ? " AND false" : " AND missing_column";
        }
        postMessage.call(this, message);
      };
    },
    { sqlSuffix, fault },
  );
}
