import { useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import FlagOff from "lucide-react-native/icons/flag-off";
import type { ReactNode } from "react";

import { EmptyState } from "../../common/EmptyState";
import { ErrorState } from "../../common/ErrorState";
import { LoadingState } from "../../common/LoadingState";
import { StackScreen } from "../../common/StackScreen";

type QueryScreenProps<Data> = {
  /** The title until the data has loaded. */
  title: string;
  /** Its data is null if the subject was removed, which another phone can do at any time. */
  query: UseQueryResult<Data | null>;
  children(data: Data): ReactNode;
};

/** The loading, error and removed states of a Console screen. `children` renders the screen itself. */
export function QueryScreen<Data extends object>({ title, query, children }: QueryScreenProps<Data>) {
  const navigation = useNavigation();
  if (query.data) return children(query.data);
  return (
    <StackScreen title={title}>
      {query.isPending && <LoadingState label="Loading" />}
      {query.isError && <ErrorState title="Couldn't open this" onRetry={query.refetch} />}
      {query.isSuccess && (
        <EmptyState
          icon={FlagOff}
          title="This isn't here"
          message="It was removed, or it hasn't synced to this phone yet."
          action={{ label: "Go back", variant: "strong", onPress: navigation.goBack }}
        />
      )}
    </StackScreen>
  );
}
