import { Children, type ReactNode } from "react";

import { Card } from "../../common/Card";
import { Divider } from "../../common/Divider";

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card padding="none">
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider className="mx-4" />}
          {row}
        </>
      ))}
    </Card>
  );
}
