import { useEffect } from "react";

import type { Schemas } from "../../api/schemas";
import { useAccount } from "../../contexts/AccountContext";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useIsAppActive } from "../../hooks/useIsVisible";
import { useShowToast } from "../common/ToastProvider";

const MESSAGES_BY_CODE: Partial<Record<string, string>> = {
  roadbook_attached: "A roadbook you deleted is back, because an event track uses it.",
  category_has_entrants: "A category you removed is back, because riders have entered it.",
  last_checkpoint: "A checkpoint you removed is back, because it's the last one on its track.",
} satisfies Partial<Record<Schemas["ErrorCode"], string>>;

const DEFAULT_MESSAGE = "Something you deleted is back, because it's still in use.";

/** Tells the rider, once and in the foreground, why sync restored a record that they deleted. */
export function useRefusedDeletionNotice(): void {
  const { syncStates } = useAccount();
  const showToast = useShowToast();
  const isAppActive = useIsAppActive();
  const { data: code } = useDatabaseQuery({
    queryKey: ["refusedDeletionCode"],
    tables: ["sync_progress"],
    queryFn: syncStates.findRefusedDeletionCode,
  });

  useEffect(() => {
    if (!code || !isAppActive) return;
    showToast({ tone: "danger", message: MESSAGES_BY_CODE[code] ?? DEFAULT_MESSAGE });
    // If this write fails, the notice repeats on the next foreground.
    syncStates.clearRefusedDeletionCode().catch(() => undefined);
  }, [code, isAppActive, showToast, syncStates]);
}
