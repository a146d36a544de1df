import { noteSchema } from "@gravelnote/domain/limits";
import Trash from "lucide-react-native/icons/trash-2";
import { useState } from "react";

import { useAccount } from "../../contexts/AccountContext";
import { Button } from "../common/Button";
import { TextEditSheet } from "../common/TextEditSheet";
import { DeleteMediaDialog } from "./DeleteMediaDialog";
import type { LocatedMedia } from "./rideMedia";

export function NoteSheet({ note, onClose }: { note: LocatedMedia; onClose(): void }) {
  const { media } = useAccount();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <TextEditSheet
      title={note.title}
      label="Note"
      placeholder="What's worth remembering here?"
      initialText={note.text ?? ""}
      schema={noteSchema}
      isMultiline
      onSave={(text) => media.updateText(note.id, text)}
      onClose={onClose}
    >
      <Button label="Delete note" icon={Trash} variant="danger" size="small" onPress={() => setIsDeleting(true)} />
      {isDeleting && <DeleteMediaDialog item={note} onClose={() => setIsDeleting(false)} />}
    </TextEditSheet>
  );
}
