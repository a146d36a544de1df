import { createDeletionNoticeTable } from "./deletionNotice";
import { createCurrentAccountTable } from "./device";
import { createRiderEventTables } from "./events";
import { createNavigationProgressTable } from "./navigation";
import { createOrganiserTables } from "./organiser";
import { createRecordingTables } from "./recording";
import { createRecordingFixTables } from "./recordingFixes";
import { createRideTables } from "./rides";
import { createRoadbookTables } from "./roadbooks";
import { createSyncTables } from "./sync";
import { createTrackRunTable } from "./trackRun";

// A script's position in its list is its `user_version`. After a release, only append.

export const deviceMigrations = [createCurrentAccountTable, createDeletionNoticeTable];

export const accountMigrations = [
  // One script a line.
  createSyncTables,
  createRideTables,
  createRoadbookTables,
  createRecordingTables,
  createNavigationProgressTable,
  createRiderEventTables,
  createOrganiserTables,
  createTrackRunTable,
  createRecordingFixTables,
];
