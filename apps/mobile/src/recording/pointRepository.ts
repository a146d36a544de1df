import { fixSchema, type TrackPoint } from "@gravelnote/domain/recording";

import type { Reader, Transaction } from "../db/database";
import { booleanColumn } from "../db/parseRows";
import { insertRows } from "./insertRows";

const pointSchema = fixSchema.extend({ isSegmentStart: booleanColumn });

export function listPoints(reader: Reader, firstIndex: number, maxCount: number): Promise<TrackPoint[]> {
  return reader.selectRows(
    pointSchema,
    `SELECT lat, lon, alt_m, accuracy_m, speed_ms, t, is_segment_start FROM recording_points
     WHERE point_index >= ? ORDER BY point_index LIMIT ?`,
    [firstIndex, maxCount],
  );
}

export async function deletePointsFrom(transaction: Transaction, firstIndex: number): Promise<void> {
  await transaction.runStatement("DELETE FROM recording_points WHERE point_index >= ?", [firstIndex]);
}

export function insertPoints(transaction: Transaction, firstIndex: number, points: TrackPoint[]): Promise<void> {
  return insertRows(
    transaction,
    points.map(({ t, lat, lon, altM, accuracyM, speedMs, isSegmentStart }, index) => [
      firstIndex + index,
      t,
      lat,
      lon,
      altM,
      accuracyM,
      speedMs,
      Number(isSegmentStart),
    ]),
    (values) =>
      `INSERT INTO recording_points (point_index, t, lat, lon, alt_m, accuracy_m, speed_ms, is_segment_start) ${values}`,
  );
}
