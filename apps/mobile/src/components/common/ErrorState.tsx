import RotateCw from "lucide-react-native/icons/rotate-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { EmptyState } from "./EmptyState";

type ErrorStateProps = { title: string; message?: string; onRetry(): void };

export function ErrorState({ title, message = "Nothing has been lost. Try again.", onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon={TriangleAlert}
      title={title}
      message={message}
      action={{ label: "Try again", icon: RotateCw, variant: "strong", onPress: onRetry }}
    />
  );
}
