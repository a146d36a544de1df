import CircleAlert from "lucide-react-native/icons/circle-alert";
import { View } from "react-native";

import { Text } from "../common/Text";
import { ToastOutlet } from "../common/ToastOutlet";
import type { Toast } from "../common/ToastProvider";
import { StatusBand } from "./StatusBand";

function renderToast({ message, tone, action }: Toast) {
  if (tone === "danger" || action) {
    return (
      <View
        role="alert"
        pointerEvents={action ? "auto" : "none"}
        className="absolute inset-x-0 bottom-0 border-navigator-text border-t-2"
      >
        <StatusBand tone="caution" icon={action ? undefined : CircleAlert} message={message} action={action} />
      </View>
    );
  }
  return (
    <View
      role="status"
      pointerEvents="none"
      className="absolute top-0.5 right-[100px] left-[50px] min-h-11 justify-center rounded-xl bg-navigator-text px-2"
    >
      <Text variant="captionStrong" color="navigator-background" maxFontSizeMultiplier={1.3} className="text-center">
        {message}
      </Text>
    </View>
  );
}

/**
 * Covers no button and no instrument. Its parent must span from the header to the end of the tiles: a confirmation
 * replaces the header's title, and an error lies along the bottom edge.
 */
export function NavigatorToast() {
  return <ToastOutlet isNested renderToast={renderToast} />;
}
