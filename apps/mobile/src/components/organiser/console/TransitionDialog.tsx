import { isTrackVisibleToRiders } from "@gravelnote/domain/events";
import { useNavigation } from "@react-navigation/native";
import CalendarX from "lucide-react-native/icons/calendar-x";
import EyeOff from "lucide-react-native/icons/eye-off";

import { useAccount } from "../../../contexts/AccountContext";
import { useServices } from "../../../contexts/ServicesContext";
import { formatCount } from "../../../formatting/quantities";
import { useIsOnline } from "../../../hooks/useIsOnline";
import type { OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import { Banner } from "../../common/Banner";
import { ConfirmDialog } from "../../common/ConfirmDialog";
import { useShowToast } from "../../common/ToastProvider";
import { useSaveAction } from "../../common/useSaveAction";

const TRANSITIONS = {
  publish: {
    method: "publishEvent",
    dialog: {
      title: "Publish this event?",
      message:
        "Any rider can then find and join it. You can still edit it or cancel it, but it can't go back to being a draft.",
      confirmLabel: "Publish",
      cancelLabel: "Not yet",
    },
    confirmation: "Event published",
  },
  close: {
    method: "closeEvent",
    dialog: {
      title: "Close the event now?",
      message:
        "Its end moves to now, which stops new entries and logs. Logs that riders make before their phones find out are flagged for you.",
      confirmLabel: "Close now",
      cancelLabel: "Keep it open",
    },
    confirmation: "Event closed",
  },
  cancel: {
    method: "cancelEvent",
    dialog: {
      title: "Cancel this event?",
      message: "Entrants will see that it's cancelled, and nobody else can join. This can't be undone.",
      confirmLabel: "Cancel event",
      cancelLabel: "Keep the event",
      isDestructive: true,
    },
    confirmation: "Event cancelled",
  },
  delete: {
    method: "deleteDraft",
    dialog: {
      title: "Delete this draft?",
      message: "Its categories, tracks, checkpoints and updates go with it. Your roadbooks stay in History.",
      confirmLabel: "Delete",
      cancelLabel: "Keep the draft",
      isDestructive: true,
    },
    confirmation: "Draft deleted",
  },
} as const;

export type EventTransition = keyof typeof TRANSITIONS;

type TransitionDialogProps = { event: OrganisedEvent; transition: EventTransition; onClose(): void };

export function TransitionDialog({ event, transition, onClose }: TransitionDialogProps) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const { events } = useAccount().organiser;
  const { runSave, isSaving } = useSaveAction();
  const { method, dialog, confirmation } = TRANSITIONS[transition];
  const hiddenTrackCount = event.tracks.filter((track) => !isTrackVisibleToRiders(track)).length;

  async function applyTransition(): Promise<void> {
    await events[method](event.id);
    onClose();
    const isDeletion = transition === "delete";
    showToast({
      message: isOnline || isDeletion ? confirmation : `${confirmation}. Riders see it once you're back online.`,
    });
    if (isDeletion) navigation.navigate("Tabs", { screen: "Events" }, { pop: true });
  }

  return (
    <ConfirmDialog {...dialog} isLoading={isSaving} onConfirm={() => runSave(applyTransition)} onCancel={onClose}>
      {transition === "publish" && hiddenTrackCount > 0 && (
        <Banner
          icon={EyeOff}
          message={`${formatCount(hiddenTrackCount, "track")} without a roadbook or a checkpoint will stay hidden.`}
        />
      )}
      {transition === "publish" && event.endsAt !== null && event.endsAt < clock.now() && (
        <Banner icon={CalendarX} message="Its hours have already passed, so nobody will be able to join." />
      )}
    </ConfirmDialog>
  );
}
