import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useAccount } from "../../contexts/AccountContext";
import type { Database } from "../../db/database";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { findActiveRun } from "../../recording/trackRunRepository";
import { createNavigationProgressRepository } from "../../repositories/navigationProgressRepository";

async function findInterruptedNavigation(database: Database) {
  const progress = createNavigationProgressRepository(database);
  const run = await findActiveRun(database);
  return {
    run: run && (await progress.isProgressOpen(run.trackId)) ? run : null,
    roadbookId: await progress.findOpenRoadbookId(),
  };
}

/** Reopens, once at launch, the Track Run or the roadbook that was on screen when the app was killed. */
export function useResumeNavigator(): void {
  const navigation = useNavigation();
  const { database } = useAccount();
  const { data } = useDatabaseQuery({
    queryKey: ["interruptedNavigation"],
    tables: [],
    queryFn: () => findInterruptedNavigation(database),
  });

  useEffect(() => {
    if (data?.run) navigation.navigate("TrackRun", { eventId: data.run.eventId, trackId: data.run.trackId });
    else if (data?.roadbookId) navigation.navigate("RoadbookNavigator", { roadbookId: data.roadbookId });
  }, [navigation, data]);
}
