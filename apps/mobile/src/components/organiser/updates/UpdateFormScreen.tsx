import { longTextSchema, titleSchema } from "@gravelnote/domain/limits";
import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { useAccount } from "../../../contexts/AccountContext";
import { useServices } from "../../../contexts/ServicesContext";
import type { RootScreenProps } from "../../../navigation/rootStack";
import type { EventUpdate, UpdateFields } from "../../../repositories/organiser/updateRepository";
import { FormTextField } from "../../common/FormTextField";
import { ScrollContent } from "../../common/ScrollContent";
import { SectionLabel } from "../../common/SectionLabel";
import { SegmentedControl } from "../../common/SegmentedControl";
import { UpdateCard } from "../../events/UpdateCard";
import { FormScreen } from "../shared/FormScreen";
import { QueryScreen } from "../shared/QueryScreen";
import { MarkdownGuide } from "./MarkdownGuide";
import { useEventUpdates } from "./useEventUpdates";

const updateSchema = z.object({ title: titleSchema, body: longTextSchema });

const MODES = [
  { value: "write", label: "Write" },
  { value: "preview", label: "Preview" },
] as const;

export function UpdateFormScreen({ route }: RootScreenProps<"UpdateForm">) {
  const { eventId, updateId } = route.params;
  return (
    <QueryScreen title="Update" query={useEventUpdates(eventId)}>
      {(updates) => <UpdateForm eventId={eventId} update={updates.find(({ id }) => id === updateId)} />}
    </QueryScreen>
  );
}

function UpdateForm({ eventId, update }: { eventId: string; update: EventUpdate | undefined }) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { updates } = useAccount().organiser;
  const [mode, setMode] = useState<"write" | "preview">("write");
  const { control, formState, handleSubmit, getValues } = useForm({
    resolver: zodResolver(updateSchema),
    defaultValues: { title: update?.title ?? "", body: update?.body ?? "" },
  });

  function submitForm(allowLeaving: () => void): Promise<void> {
    async function saveUpdate(fields: UpdateFields): Promise<void> {
      await (update ? updates.editUpdate(update.id, fields) : updates.postUpdate(eventId, fields));
      allowLeaving();
      navigation.goBack();
    }
    return handleSubmit(saveUpdate, () => setMode("write"))();
  }

  function renderPreview() {
    const now = clock.now();
    const { title, body } = getValues();
    return (
      <>
        <SectionLabel title="As riders see it" className="mt-1" />
        <UpdateCard
          update={{ title: title.trim() || "No title yet", body, postedAt: update?.postedAt ?? now }}
          now={now}
        />
      </>
    );
  }

  return (
    <FormScreen
      title={update ? "Edit update" : "New update"}
      submitLabel={update ? "Save" : "Post update"}
      hasChanges={formState.isDirty}
      onSubmit={submitForm}
    >
      <SegmentedControl
        accessibilityLabel="Mode"
        options={MODES}
        value={mode}
        onChange={setMode}
        className="mx-4 my-2"
      />
      <ScrollContent>
        {mode === "preview" ? (
          renderPreview()
        ) : (
          <>
            <FormTextField control={control} name="title" label="Title" />
            <FormTextField control={control} name="body" label="Message" multiline numberOfLines={8} />
            <MarkdownGuide />
          </>
        )}
      </ScrollContent>
    </FormScreen>
  );
}
