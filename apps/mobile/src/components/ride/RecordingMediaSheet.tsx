import { noteSchema } from "@gravelnote/domain/limits";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";

import { useRecorder } from "../../hooks/useRecorder";
import type { RecordingMedia } from "../../recording/recordingMediaRepository";
import { Button } from "../common/Button";
import { ConfirmDialog } from "../common/ConfirmDialog";
import { TextEditSheet } from "../common/TextEditSheet";
import { useAsyncAction } from "../common/useAsyncAction";
import { RecordingPhoto } from "./RecordingPhoto";
import { formatMediaTitle } from "./useRecordingMedia";

/** Edits the text of a photo or note of the active recording, or deletes it. */
export function RecordingMediaSheet({ media, onClose }: { media: RecordingMedia; onClose(): void }) {
  const recorder = useRecorder();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const deleting = useAsyncAction(() => recorder.deleteMedia(media), `Couldn't delete the ${media.kind}. Try again.`);

  return (
    <TextEditSheet
      title={formatMediaTitle(media)}
      label={media.kind === "photo" ? "Caption" : "Note text"}
      placeholder="What should you remember here?"
      initialText={media.text ?? ""}
      schema={noteSchema}
      isMultiline
      onSave={(text) => recorder.updateMediaText(media.id, text)}
      onClose={onClose}
    >
      {media.kind === "photo" && <RecordingPhoto mediaId={media.id} />}
      <Button
        label={`Delete ${media.kind}`}
        icon={Trash}
        variant="danger"
        size="small"
        onPress={() => setIsConfirmingDelete(true)}
      />
      {isConfirmingDelete && (
        <ConfirmDialog
          title={`Delete this ${media.kind}?`}
          message="It is removed from this ride."
          confirmLabel="Delete"
          isDestructive
          isLoading={deleting.isPending}
          onConfirm={deleting.run}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </TextEditSheet>
  );
}
