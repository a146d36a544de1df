import type { PublishRequirement } from "@gravelnote/domain/events";
import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import { Pressable, View } from "react-native";

import type { OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import { Banner } from "../../common/Banner";
import { Card } from "../../common/Card";
import { Icon } from "../../common/Icon";
import { ProgressBar } from "../../common/ProgressBar";
import { SectionLabel } from "../../common/SectionLabel";
import { Text } from "../../common/Text";

const STEPS: { part: PublishRequirement; label: string }[] = [
  { part: "hours", label: "Set the hours" },
  { part: "category", label: "Add a category" },
  { part: "track", label: "Add a track" },
  { part: "roadbook", label: "Attach its roadbook" },
  { part: "checkpoint", label: "Place a checkpoint" },
];

type PublishChecklistProps = { event: OrganisedEvent; missingParts: PublishRequirement[] };

export function PublishChecklist({ event, missingParts }: PublishChecklistProps) {
  const navigation = useNavigation();
  const { id: eventId, tracks } = event;
  const doneCount = STEPS.length - missingParts.length;

  function openStep(part: PublishRequirement): void {
    const track =
      tracks.find(({ roadbookId, checkpointCount }) => roadbookId !== null || checkpointCount > 0) ?? tracks[0];
    if (part === "hours") navigation.navigate("EventForm", { eventId });
    else if (part === "category") navigation.navigate("EventCategories", { eventId });
    else if (track) navigation.navigate("EventTrack", { eventId, trackId: track.id });
    else navigation.navigate("EventTracks", { eventId });
  }

  if (missingParts.length === 0) {
    return (
      <Banner
        tone="success"
        icon={CircleCheck}
        title="Ready to publish"
        message="Only you can see this event until you do."
      />
    );
  }
  return (
    <Card padding="none" className="pb-1">
      <View className="gap-2.5 px-4 pt-4 pb-1.5">
        <SectionLabel
          title={event.publication === "draft" ? "Before you publish" : "Riders still need"}
          detail={`${doneCount} of ${STEPS.length} done`}
        />
        <ProgressBar fraction={doneCount / STEPS.length} accessibilityLabel="Steps done" />
      </View>
      {STEPS.map(({ part, label }) => {
        const isDone = !missingParts.includes(part);
        return (
          <Pressable
            key={part}
            role="button"
            aria-label={`${label}, ${isDone ? "done" : "to do"}`}
            onPress={() => openStep(part)}
            className="min-h-12 flex-row items-center gap-3 px-4 active:opacity-60"
          >
            <Icon icon={isDone ? CircleCheck : CircleDashed} color={isDone ? "success" : "text-muted"} />
            <Text variant={isDone ? "body" : "bodyStrong"} color={isDone ? "text-muted" : "text"} className="flex-1">
              {label}
            </Text>
            {!isDone && <Icon icon={ChevronRight} color="text-muted" />}
          </Pressable>
        );
      })}
    </Card>
  );
}
