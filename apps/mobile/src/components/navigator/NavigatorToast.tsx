import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "../common/Text";
import { ToastOutlet } from "../common/ToastOutlet";

/** Shows a confirmation over the header's title, clear of the header's buttons and the instruments. */
export function NavigatorToast() {
  const insets = useSafeAreaInsets();

  function renderConfirmation(message: string) {
    return (
      <View
        role="status"
        pointerEvents="none"
        className="absolute right-[100px] left-[50px] min-h-11 justify-center rounded-xl bg-navigator-text px-2"
        style={{ top: insets.top + 2 }}
      >
        <Text variant="captionStrong" color="navigator-background" maxFontSizeMultiplier={1.3} className="text-center">
          {message}
        </Text>
      </View>
    );
  }

  return <ToastOutlet isNested renderConfirmation={renderConfirmation} />;
}
