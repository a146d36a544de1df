import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactNode, useEffect, useId } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { FLOATING_SHADOW } from "../../theme/shadows";
import { Banner } from "./Banner";
import { type Toast, useToastStore } from "./ToastProvider";

type ToastOutletProps = {
  /** A nested outlet replaces the app's own while it is mounted. Each native modal needs one, because it covers the app's. */
  isNested?: boolean;
  /** Replaces the banner at the top of the screen. */
  renderToast?(toast: Toast): ReactNode;
};

/** Draws the toast. */
export function ToastOutlet({ isNested = false, renderToast }: ToastOutletProps) {
  const outletId = useId();
  const insets = useSafeAreaInsets();
  const { toast, outletIds, dismissToast, registerOutlet } = useStore(useToastStore());
  const isTopOutlet = isNested ? outletIds.at(-1) === outletId : outletIds.length === 0;
  const visibleToast = isTopOutlet ? toast : null;

  useEffect(() => (isNested ? registerOutlet(outletId) : undefined), [isNested, registerOutlet, outletId]);

  if (!visibleToast) return null;
  const { message, tone, action } = visibleToast;
  const dismissingAction = action && {
    label: action.label,
    onPress() {
      dismissToast();
      action.onPress();
    },
  };
  if (renderToast) return renderToast({ message, tone, action: dismissingAction });
  return (
    <View
      pointerEvents={action ? "auto" : "none"}
      className="absolute right-4 left-4 rounded-2xl"
      style={[FLOATING_SHADOW, { top: insets.top + 8 }]}
    >
      <Banner
        tone={tone === "danger" ? "danger" : "strong"}
        icon={tone === "danger" ? CircleAlert : CircleCheck}
        message={message}
        action={dismissingAction}
      />
    </View>
  );
}
