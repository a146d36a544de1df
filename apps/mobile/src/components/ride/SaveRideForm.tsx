import CloudOff from "lucide-react-native/icons/cloud-off";
import Flag from "lucide-react-native/icons/flag";
import User from "lucide-react-native/icons/user";
import { useState } from "react";
import { View } from "react-native";

import { useIsOnline } from "../../hooks/useIsOnline";
import type { Recording } from "../../recording/recordingRepository";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { Field } from "../common/Field";
import { FormTextField } from "../common/FormTextField";
import { Icon } from "../common/Icon";
import { ScrollContent } from "../common/ScrollContent";
import { StackScreen } from "../common/StackScreen";
import { Text } from "../common/Text";
import { DiscardRideDialog } from "./DiscardRideDialog";
import { RecordingSummaryCard } from "./RecordingSummaryCard";
import { useSaveRide } from "./useSaveRide";

type SaveRideFormProps = { recording: Recording; onSaved(rideId: string): void; onDiscarded(): void };

export function SaveRideForm({ recording, onSaved, onDiscarded }: SaveRideFormProps) {
  const isOnline = useIsOnline();
  const { control, isSaving, save } = useSaveRide(recording, onSaved);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isEventRide = recording.eventTrackId !== null;

  return (
    <StackScreen
      footer={
        <>
          <Button
            label="Discard"
            variant="danger"
            isDisabled={isSaving}
            onPress={() => setIsConfirmingDiscard(true)}
            className="min-w-28"
          />
          <Button label="Save ride" isLoading={isSaving} onPress={save} className="flex-1" />
        </>
      }
    >
      <ScrollContent>
        <RecordingSummaryCard recording={recording} />
        <FormTextField control={control} name="title" label="Title" returnKeyType="done" selectTextOnFocus />
        <Field label="Type">
          <View className="min-h-12 flex-row items-center gap-2 self-start rounded-xl bg-text px-5">
            <Icon icon={isEventRide ? Flag : User} size={18} color="text-inverse" />
            <Text variant="captionStrong" color="text-inverse">
              {isEventRide ? "Event track" : "Personal"}
            </Text>
          </View>
        </Field>
        {!isOnline && (
          <Banner
            icon={CloudOff}
            message="You're offline. This ride stays on your phone and syncs when you're back in range."
          />
        )}
      </ScrollContent>
      {isConfirmingDiscard && (
        <DiscardRideDialog
          title="Discard this ride?"
          message="Its track, photos and notes are deleted. This can't be undone."
          onDiscarded={onDiscarded}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </StackScreen>
  );
}
