import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { Text } from "./Text";

/** About two lines of large type in a compact layout. */
const MAX_LARGE_TITLE_LENGTH = 32;

/** The name of a ride, roadbook or event, in full. A long one is smaller where it would fill the screen. */
export function ContentTitle({ title }: { title: string }) {
  const isReduced = useIsCompactLayout() && title.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <Text role="heading" variant={isReduced ? "heading" : "title"}>
      {title}
    </Text>
  );
}
