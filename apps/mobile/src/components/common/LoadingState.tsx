import { ActivityIndicator, View } from "react-native";

import { useThemeColors } from "../../theme/colors";
import { Text } from "./Text";

export function LoadingState({ label }: { label: string }) {
  const colors = useThemeColors();
  return (
    <View className="grow items-center justify-center gap-3 p-6">
      <ActivityIndicator aria-label={label} size="large" color={colors.track} />
      <Text variant="caption" color="text-muted">
        {label}
      </Text>
    </View>
  );
}
