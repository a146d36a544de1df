import Undo2 from "lucide-react-native/icons/undo-2";

import { useAccount } from "../../../contexts/AccountContext";
import { formatWeekdayTime } from "../../../formatting/dates";
import type { ManualLog } from "../../../repositories/organiser/entryRepository";
import type { OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import { Button } from "../../common/Button";
import { Card } from "../../common/Card";
import { Text } from "../../common/Text";
import { useShowToast } from "../../common/ToastProvider";
import { useSaveAction } from "../../common/useSaveAction";
import { formatRiderName } from "../../events/ResultRow";
import { LogHeading } from "./LogHeading";
import type { LogLookups } from "./logFilter";

type ManualLogCardProps = { event: OrganisedEvent; log: ManualLog; lookups: LogLookups };

export function ManualLogCard({ event, log: { id, ...log }, lookups }: ManualLogCardProps) {
  const showToast = useShowToast();
  const { entries } = useAccount().organiser;
  const { runSave, isSaving } = useSaveAction();
  const riderName = formatRiderName(lookups.entrantsById.get(log.riderId)?.displayName ?? null);
  const checkpoint = lookups.checkpointsById.get(log.checkpointId);

  async function withdrawLog(): Promise<void> {
    await entries.withdrawManualLog(id);
    showToast({
      message: "Checkpoint withdrawn",
      action: { label: "Undo", onPress: () => runSave(() => entries.recordManualLog(log)) },
    });
  }

  return (
    <Card padding="none" className="gap-2.5 p-3.5">
      <LogHeading
        riderName={riderName}
        checkpoint={checkpoint}
        details={[formatWeekdayTime(log.loggedAt, event.timezone)]}
      />
      <Text>{`“${log.reason}”`}</Text>
      <Button
        label="Withdraw"
        accessibilityLabel={`Withdraw: ${riderName}, ${checkpoint?.code ?? "checkpoint"}`}
        icon={Undo2}
        variant="secondary"
        size="small"
        isLoading={isSaving}
        onPress={() => runSave(withdrawLog)}
      />
    </Card>
  );
}
