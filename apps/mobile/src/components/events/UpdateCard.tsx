import { formatTimeAgo } from "../../formatting/dates";
import { Card } from "../common/Card";
import { Markdown } from "../common/Markdown";
import { Text } from "../common/Text";

type UpdateCardProps = {
  update: { title: string; body: string; postedAt: number };
  /** Who posted the update, where the screen does not say. */
  source?: string;
  now: number;
};

export function UpdateCard({ update, source, now }: UpdateCardProps) {
  const age = formatTimeAgo(update.postedAt, now);
  return (
    <Card className="gap-0.5">
      <Text variant="caption" color="text-muted">
        {source ? `${source} · ${age}` : `Posted ${age}`}
      </Text>
      <Text role="heading" variant="subheading">
        {update.title}
      </Text>
      <Markdown text={update.body} />
    </Card>
  );
}
