import { type IndexedRoute, type NavigationState, navigationStateSchema } from "@gravelnote/domain/routeMatching";
import { z } from "zod";

import type { Database } from "../db/database";
import { createJsonColumn } from "../db/parseRows";

const stateRowSchema = z.object({ state: createJsonColumn(navigationStateSchema) });
const idRowSchema = z.object({ id: z.string() });

/** Progress stays on this phone and is never synced. */
export function createNavigationProgressRepository(database: Database) {
  return {
    /** Returns null if nothing is saved, or if the route or its waypoints have changed since. */
    async getProgress(id: string, route: IndexedRoute): Promise<NavigationState | null> {
      const row = await database.selectFirstRow(
        stateRowSchema,
        "SELECT state FROM navigation_progress WHERE id = ? AND route_signature = ?",
        [id, computeRouteSignature(route)],
      );
      return row?.state ?? null;
    },

    /** Saves `state` and marks the navigation as open. */
    async saveProgress(id: string, route: IndexedRoute, state: NavigationState): Promise<void> {
      await database.runStatement(
        `INSERT INTO navigation_progress (id, route_signature, state, is_open) VALUES (?, ?, ?, 1)
         ON CONFLICT (id) DO UPDATE SET route_signature = excluded.route_signature, state = excluded.state, is_open = 1`,
        [id, computeRouteSignature(route), JSON.stringify(state)],
      );
    },

    async closeProgress(id: string): Promise<void> {
      await database.runStatement("UPDATE navigation_progress SET is_open = 0 WHERE id = ?", [id]);
    },

    async deleteProgress(id: string): Promise<void> {
      await database.runStatement("DELETE FROM navigation_progress WHERE id = ?", [id]);
    },

    async isProgressOpen(id: string): Promise<boolean> {
      const sql = "SELECT id FROM navigation_progress WHERE id = ? AND is_open = 1";
      return (await database.selectFirstRow(idRowSchema, sql, [id])) !== null;
    },

    /** Returns the roadbook that the Navigator was showing when the app was killed. */
    async findOpenRoadbookId(): Promise<string | null> {
      const row = await database.selectFirstRow(
        idRowSchema,
        "SELECT id FROM navigation_progress JOIN roadbooks USING (id) WHERE is_open = 1",
      );
      return row?.id ?? null;
    },
  };
}

export type NavigationProgressRepository = ReturnType<typeof createNavigationProgressRepository>;

function computeRouteSignature({ line, waypointDistancesM }: IndexedRoute): string {
  const distanceSumM = waypointDistancesM.reduce((sumM, distanceM) => sumM + distanceM, 0);
  return [line.positions.length, waypointDistancesM.length, Math.round(distanceSumM)].join(":");
}
