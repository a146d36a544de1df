import { clsx } from "clsx";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";

type FieldProps = { label?: string; hint?: string; error?: string; children: ReactNode; className?: string };

/** Puts a label above a control, and its error or hint below. */
export function Field({ label, hint, error, children, className }: FieldProps) {
  return (
    <View className={clsx("gap-1.5", className)}>
      {label && <Text variant="captionStrong">{label}</Text>}
      {children}
      {error && (
        <View role="alert" aria-live="polite" className="flex-row items-center gap-1.5">
          <Icon icon={CircleAlert} size={16} color="danger" />
          <Text variant="captionStrong" color="danger" className="flex-1">
            {error}
          </Text>
        </View>
      )}
      {hint && !error && (
        <Text variant="caption" color="text-muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
