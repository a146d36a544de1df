import { ErrorState } from "../common/ErrorState";
import { TabScreen } from "../common/TabScreen";

export function RootErrorScreen({ onRetry }: { onRetry(): void }) {
  return (
    <TabScreen>
      <ErrorState
        title="Something went wrong"
        message="Your rides are still on this phone. Try again, and if that doesn't help, close Gravelnote and reopen it."
        onRetry={onRetry}
      />
    </TabScreen>
  );
}
