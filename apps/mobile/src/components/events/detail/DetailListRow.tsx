import { View } from "react-native";

import { useAccount } from "../../../contexts/AccountContext";
import { formatCount } from "../../../formatting/quantities";
import { SectionLabel } from "../../common/SectionLabel";
import { ResultRow } from "../ResultRow";
import { UpdateCard } from "../UpdateCard";
import type { DetailListItem } from "./detailTabs";

export function DetailListRow({ item, now }: { item: DetailListItem; now: number }) {
  const account = useAccount();
  return (
    <View className="px-4 pb-2.5">
      {item.kind === "update" && <UpdateCard update={item.update} now={now} />}
      {item.kind === "category" && (
        <SectionLabel title={item.name} detail={formatCount(item.riderCount, "rider")} className="pt-2" />
      )}
      {item.kind === "result" && <ResultRow result={item.row} isOwn={item.row.riderId === account.id} />}
    </View>
  );
}
