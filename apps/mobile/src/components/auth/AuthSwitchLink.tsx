import { Pressable } from "react-native";

import { Text } from "../common/Text";

type AuthSwitchLinkProps = { question: string; label: string; onPress(): void };

export function AuthSwitchLink({ question, label, onPress }: AuthSwitchLinkProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="-mt-2 min-h-12 justify-center active:opacity-60"
    >
      <Text color="text-muted" className="text-center">
        {`${question} `}
        <Text variant="bodyHeavy" color="accent-text">
          {label}
        </Text>
      </Text>
    </Pressable>
  );
}
