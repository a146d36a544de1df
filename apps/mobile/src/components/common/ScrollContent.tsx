import type { ReactNode } from "react";
import { ScrollView } from "react-native";

type ScrollContentProps = { children: ReactNode };

/** A scrolling column with the standard gutters and spacing. */
export function ScrollContent({ children }: ScrollContentProps) {
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow gap-3 px-4 pt-2 pb-6"
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}
