import { useMemo } from "react";

import { formatCount } from "../../../formatting/quantities";
import type { OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import { BottomSheet } from "../../common/BottomSheet";
import { Button } from "../../common/Button";
import { ChoiceChips } from "../../common/ChoiceChips";
import type { Option } from "../shared/OptionSheet";
import { SelectField } from "../shared/SelectField";
import { listCheckpointOptions, listRiderOptions } from "./entryOptions";
import { EMPTY_LOG_FILTER, type LogFilter } from "./logFilter";
import { LOG_FLAGS } from "./logFlags";
import type { LogReviewState } from "./useLogReview";

/** The id of the option that clears a field. */
const ANY_ID = "";

function toOption({ id, name }: { id: string; name: string }): Option {
  return { id, title: name };
}

type LogFilterSheetProps = { event: OrganisedEvent; state: LogReviewState; onClose(): void };

export function LogFilterSheet({
  event,
  state: { allLogs, logs, lookups, filter, setFilter },
  onClose,
}: LogFilterSheetProps) {
  const flagOptions = useMemo(() => {
    const presentFlags = new Set(allLogs?.flatMap(({ flags }) => flags));
    return LOG_FLAGS.filter(({ flag }) => presentFlags.has(flag)).map(({ flag, name }) => ({
      value: flag,
      label: name,
    }));
  }, [allLogs]);
  const selectFields = useMemo(
    () =>
      [
        { name: "riderId", label: "Rider", options: listRiderOptions(event, [...lookups.entrantsById.values()]) },
        { name: "categoryId", label: "Category", options: event.categories.map(toOption) },
        { name: "trackId", label: "Track", options: event.tracks.map(toOption) },
        {
          name: "checkpointId",
          label: "Checkpoint",
          options: listCheckpointOptions([...lookups.checkpointsById.values()]),
        },
      ] as const,
    [event, lookups],
  );

  function changeFilter<Name extends keyof LogFilter>(name: Name, value: LogFilter[Name] | typeof ANY_ID): void {
    setFilter({ ...filter, [name]: value === ANY_ID ? null : value });
  }

  return (
    <BottomSheet
      title="Filter logs"
      onClose={onClose}
      footer={
        <>
          <Button label="Clear" variant="secondary" onPress={() => setFilter(EMPTY_LOG_FILTER)} className="flex-1" />
          <Button label={`Show ${formatCount(logs.length, "log")}`} onPress={onClose} className="flex-[2]" />
        </>
      }
    >
      <ChoiceChips
        label="Flag"
        options={[{ value: ANY_ID, label: "Any" }, { value: "none", label: "No flags" }, ...flagOptions] as const}
        value={filter.flag ?? ANY_ID}
        onChange={(flag) => changeFilter("flag", flag)}
      />
      {selectFields.map(({ name, label, options }) => (
        <SelectField
          key={name}
          label={label}
          searchLabel="Search"
          options={[{ id: ANY_ID, title: "Any" }, ...options]}
          selectedId={filter[name] ?? ANY_ID}
          onSelect={(id) => changeFilter(name, id)}
        />
      ))}
    </BottomSheet>
  );
}
