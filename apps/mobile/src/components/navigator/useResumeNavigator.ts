import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useAccount } from "../../contexts/AccountContext";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { createNavigationProgressRepository } from "../../repositories/navigationProgressRepository";

/** Reopens, once at launch, the roadbook that was being navigated when the app was killed. */
export function useResumeNavigator(): void {
  const navigation = useNavigation();
  const { database } = useAccount();
  const { data: roadbookId } = useDatabaseQuery({
    queryKey: ["interruptedRoadbookId"],
    tables: [],
    queryFn: () => createNavigationProgressRepository(database).findOpenRoadbookId(),
  });

  useEffect(() => {
    if (roadbookId) navigation.navigate("RoadbookNavigator", { roadbookId });
  }, [navigation, roadbookId]);
}
