import { useState } from "react";

import { SegmentedControl } from "../common/SegmentedControl";
import { TabScreen } from "../common/TabScreen";
import { RoadbookList } from "../roadbook/RoadbookList";
import { RideList } from "./RideList";

const LIST_OPTIONS = [
  { value: "rides", label: "Rides" },
  { value: "roadbooks", label: "Roadbooks" },
] as const;

export function HistoryScreen() {
  const [list, setList] = useState<"rides" | "roadbooks">("rides");
  return (
    <TabScreen title="History">
      <SegmentedControl
        accessibilityLabel="History lists"
        options={LIST_OPTIONS}
        value={list}
        onChange={setList}
        className="mx-4 mb-1"
      />
      {list === "rides" ? <RideList /> : <RoadbookList onShowRides={() => setList("rides")} />}
    </TabScreen>
  );
}
