import Plus from "lucide-react-native/icons/plus";

import { Button } from "../../common/Button";
import { Text } from "../../common/Text";

type AddButtonProps = { label: string; count: number; maxCount: number; onPress(): void };

/** A footer's button. Once the list is full, the limit takes its place. */
export function AddButton({ label, count, maxCount, onPress }: AddButtonProps) {
  if (count >= maxCount) {
    return (
      <Text
        color="text-muted"
        className="flex-1 py-1 text-center"
      >{`Limit of ${maxCount} reached. Remove one to add another.`}</Text>
    );
  }
  return <Button label={label} icon={Plus} onPress={onPress} className="flex-1" />;
}
