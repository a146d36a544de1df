import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { Button, type ButtonProps } from "./Button";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

type ConfirmDialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm(): void;
  onCancel(): void;
  /** A third choice, shown between the confirm and cancel buttons. */
  alternativeAction?: ButtonProps;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
};

/** Open while it is mounted. Over a sheet, render it inside that sheet, so that both share one native modal. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, message, confirmLabel, cancelLabel = "Cancel", isDestructive, isLoading, onConfirm, onCancel } = props;
  return (
    <Overlay accessibilityLabel={title} placement="center" onClose={onCancel}>
      <View className="mx-6 mb-6 shrink rounded-3xl border border-border bg-surface">
        <ScrollView className="grow-0" contentContainerClassName="gap-4 p-5" keyboardShouldPersistTaps="handled">
          <View className="gap-1.5">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text color="text-muted">{message}</Text>
          </View>
          {props.children}
          <View className="gap-2 pt-1">
            <Button
              label={confirmLabel}
              variant={isDestructive ? "destructive" : "primary"}
              isLoading={isLoading}
              onPress={onConfirm}
            />
            {props.alternativeAction && <Button {...props.alternativeAction} />}
            <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
