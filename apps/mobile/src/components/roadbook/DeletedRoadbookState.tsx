import { useNavigation } from "@react-navigation/native";
import ScrollText from "lucide-react-native/icons/scroll-text";

import { EmptyState } from "../common/EmptyState";

export function DeletedRoadbookState() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={ScrollText}
      title="This roadbook was deleted"
      message="Your other roadbooks are in History."
      action={{ label: "Go back", variant: "strong", onPress: navigation.goBack }}
    />
  );
}
