import { clsx } from "clsx";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { Pressable } from "react-native";

import type { Schemas } from "../../../api/schemas";
import { formatCount } from "../../../formatting/quantities";
import { Icon } from "../../common/Icon";
import { Text } from "../../common/Text";

type CategoryOptionProps = { category: Schemas["CategorySummary"]; isSelected: boolean; onPress(): void };

export function CategoryOption({ category, isSelected, onPress }: CategoryOptionProps) {
  const color = isSelected ? "text-inverse" : "text";
  const detailColor = isSelected ? "text-inverse" : "text-muted";
  return (
    <Pressable
      role="radio"
      aria-label={category.name}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        "min-h-14 flex-row items-center gap-3 rounded-2xl px-4 py-2 active:opacity-70",
        isSelected ? "bg-text" : "bg-surface-muted",
      )}
    >
      <Icon icon={isSelected ? CircleCheck : Circle} size={22} color={detailColor} />
      <Text variant="bodyStrong" color={color} className="flex-1">
        {category.name}
      </Text>
      {category.entrantCount > 0 && (
        <Text variant="caption" color={detailColor}>
          {formatCount(category.entrantCount, "rider")}
        </Text>
      )}
    </Pressable>
  );
}
