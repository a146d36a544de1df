import { View } from "react-native";

import { BottomSheet } from "./BottomSheet";
import type { IconGlyph } from "./Icon";
import { ListRow } from "./ListRow";

type MenuAction = { label: string; description?: string; icon: IconGlyph; isDestructive?: boolean; onPress(): void };

type ActionMenuProps = { title: string; actions: readonly MenuAction[]; onClose(): void };

/** Open while it is mounted. Choosing an action calls `onClose`, then the action's `onPress`. */
export function ActionMenu({ title, actions, onClose }: ActionMenuProps) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View className="-mx-4">
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            isDestructive={action.isDestructive}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
