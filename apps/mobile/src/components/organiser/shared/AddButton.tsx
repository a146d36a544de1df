import Plus from "lucide-react-native/icons/plus";

import { Button } from "../../common/Button";

type AddButtonProps = { label: string; count: number; maxCount: number; onPress(): void };

/** A footer's button, which names the limit once the list is full. */
export function AddButton({ label, count, maxCount, onPress }: AddButtonProps) {
  if (count >= maxCount) {
    return <Button label={`Limit of ${maxCount} reached`} isDisabled onPress={onPress} className="flex-1" />;
  }
  return <Button label={label} icon={Plus} onPress={onPress} className="flex-1" />;
}
