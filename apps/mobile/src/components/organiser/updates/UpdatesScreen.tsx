import Megaphone from "lucide-react-native/icons/megaphone";
import SquarePen from "lucide-react-native/icons/square-pen";
import { View } from "react-native";

import { useAccount } from "../../../contexts/AccountContext";
import { useNow } from "../../../hooks/useNow";
import type { RootScreenProps } from "../../../navigation/rootStack";
import type { EventUpdate } from "../../../repositories/organiser/updateRepository";
import { Button } from "../../common/Button";
import { EmptyState } from "../../common/EmptyState";
import { StackScreen } from "../../common/StackScreen";
import { STATUS_REFRESH_INTERVAL_MS } from "../../events/eventStatusLabel";
import { UpdateCard } from "../../events/UpdateCard";
import { CardList } from "../shared/CardList";
import { ItemActions } from "../shared/ItemActions";
import { QueryScreen } from "../shared/QueryScreen";
import { useEventUpdates } from "./useEventUpdates";

const TITLE = "Updates";

export function UpdatesScreen({ navigation, route }: RootScreenProps<"EventUpdates">) {
  const { eventId } = route.params;
  const repository = useAccount().organiser.updates;
  const now = useNow(STATUS_REFRESH_INTERVAL_MS);

  function renderUpdate({ item: update }: { item: EventUpdate }) {
    return (
      <View>
        <UpdateCard update={update} now={now} />
        <View className="absolute top-0 right-1">
          <ItemActions
            key={update.id}
            name={update.title}
            onEdit={() => navigation.navigate("UpdateForm", { eventId, updateId: update.id })}
            removalMessage="It disappears from riders' phones the next time they sync."
            onRemove={() => repository.deleteUpdate(update.id)}
          />
        </View>
      </View>
    );
  }

  return (
    <QueryScreen title={TITLE} query={useEventUpdates(eventId)}>
      {(updates) => (
        <StackScreen
          title={TITLE}
          footer={
            <Button
              label="Write an update"
              icon={SquarePen}
              onPress={() => navigation.navigate("UpdateForm", { eventId })}
              className="flex-1"
            />
          }
        >
          {updates.length === 0 ? (
            <EmptyState
              icon={Megaphone}
              title="No updates yet"
              message="Tell riders about route changes, fuel and weather. They get it the next time they have signal."
            />
          ) : (
            <CardList data={updates} keyExtractor={({ id }) => id} renderItem={renderUpdate} />
          )}
        </StackScreen>
      )}
    </QueryScreen>
  );
}
