import { createTextSchema, MAX_TITLE_LENGTH } from "@gravelnote/domain/limits";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import { type ReactElement, useMemo, useState } from "react";

import { useAccount } from "../../../contexts/AccountContext";
import { formatCount } from "../../../formatting/quantities";
import type { OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import { Badge } from "../../common/Badge";
import { SectionLabel } from "../../common/SectionLabel";
import { TextEditSheet } from "../../common/TextEditSheet";
import { formatRiderName, ResultRow } from "../../events/ResultRow";
import { buildResultListItems, type ResultListItem } from "../../events/resultListItems";
import { CardList } from "../shared/CardList";
import type { ResultWithChange } from "./useResults";

const prizeSchema = createTextSchema(MAX_TITLE_LENGTH);

type ResultListProps = { event: OrganisedEvent; rows: ResultWithChange[]; header: ReactElement };

export function ResultList({ event, rows, header }: ResultListProps) {
  const { prizes } = useAccount().organiser;
  const [winner, setWinner] = useState<ResultWithChange | null>(null);
  const items = useMemo(() => buildResultListItems(event.categories, rows), [event.categories, rows]);

  function renderItem({ item }: { item: ResultListItem<ResultWithChange> }) {
    if (item.kind === "category")
      return <SectionLabel title={item.name} detail={formatCount(item.riderCount, "rider")} className="pt-2" />;
    const { row } = item;
    return (
      <ResultRow result={row} onPress={() => setWinner(row)}>
        {row.previousRank !== null && (
          <Badge tone="warning" icon={ArrowUpDown} label={`Was rank ${row.previousRank}`} />
        )}
      </ResultRow>
    );
  }

  return (
    <>
      <CardList
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        ListHeaderComponent={header}
        renderItem={renderItem}
      />
      {winner && (
        <TextEditSheet
          title={`Prize for ${formatRiderName(winner.displayName)}`}
          label="Prize"
          placeholder="Trophy, set of tyres, best effort"
          hint={winner.prize ? "Clear this to take the prize back." : "It shows beside their published result."}
          initialText={winner.prize ?? ""}
          schema={prizeSchema}
          onSave={(name) => prizes.setPrize(event.id, winner.riderId, name === "" ? null : name)}
          onClose={() => setWinner(null)}
        />
      )}
    </>
  );
}
