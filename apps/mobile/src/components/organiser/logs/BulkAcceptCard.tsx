import CheckCheck from "lucide-react-native/icons/check-check";
import { useState } from "react";
import { View } from "react-native";

import { formatCount, formatNumber } from "../../../formatting/quantities";
import type { EventLog } from "../../../repositories/organiser/entryRepository";
import { Button } from "../../common/Button";
import { Card } from "../../common/Card";
import { ConfirmDialog } from "../../common/ConfirmDialog";
import { Figure } from "../../common/Figure";
import type { LogReviewState } from "./useLogReview";

type BulkAcceptCardProps = { state: LogReviewState; onAccept(logs: readonly EventLog[]): void };

/**
 * Offers the unflagged logs first, and the flagged ones only once they are all that is listed. The second button
 * replaces the first, so it asks: a double tap must not accept a simulated location.
 */
export function BulkAcceptCard({ state: { logs }, onAccept }: BulkAcceptCardProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const unflaggedLogs = logs.filter(({ flags }) => flags.length === 0);
  const flaggedCount = logs.length - unflaggedLogs.length;
  return (
    <Card className="gap-2">
      <View className="flex-row items-end gap-7">
        <Figure label="In range and on time" value={formatNumber(unflaggedLogs.length)} className="shrink" />
        <Figure label="Need a look" value={formatNumber(flaggedCount)} />
      </View>
      {unflaggedLogs.length > 0 ? (
        <Button
          label={`Accept ${formatCount(unflaggedLogs.length, "log")}`}
          icon={CheckCheck}
          onPress={() => onAccept(unflaggedLogs)}
        />
      ) : (
        <Button
          label={`Accept ${formatCount(flaggedCount, "flagged log")}`}
          icon={CheckCheck}
          variant="secondary"
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={`Accept ${formatCount(flaggedCount, "flagged log")}?`}
          message="Once accepted, a flagged log scores like any other. You can change your mind under Accepted."
          confirmLabel="Accept"
          cancelLabel="Not yet"
          onConfirm={() => {
            setIsConfirming(false);
            onAccept(logs);
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
