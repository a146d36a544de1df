import { clsx } from "clsx";
import ChevronsUpDown from "lucide-react-native/icons/chevrons-up-down";
import { useState } from "react";
import { Pressable } from "react-native";

import { Field } from "../../common/Field";
import { Icon } from "../../common/Icon";
import { Text } from "../../common/Text";
import { OptionSheet, type OptionSheetProps } from "./OptionSheet";

type SelectFieldProps = Omit<OptionSheetProps, "title" | "onClose"> & {
  label: string;
  placeholder?: string;
  hint?: string;
  error?: string;
};

/** A form field that opens an `OptionSheet`. */
export function SelectField({ label, placeholder = "Choose", hint, error, ...sheetProps }: SelectFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = sheetProps.options.find(({ id }) => id === sheetProps.selectedId);
  return (
    <Field label={label} hint={hint} error={error}>
      <Pressable
        role="button"
        aria-label={`${label}: ${selected?.title ?? placeholder}`}
        onPress={() => setIsOpen(true)}
        className={clsx(
          "min-h-[52px] flex-row items-center gap-2 rounded-[14px] border bg-surface px-3.5 py-2 active:opacity-70",
          error ? "border-danger" : "border-border",
        )}
      >
        <Text color={selected ? "text" : "text-muted"} numberOfLines={2} className="flex-1">
          {selected?.title ?? placeholder}
          {selected?.subtitle ? <Text color="text-muted">{` · ${selected.subtitle}`}</Text> : null}
        </Text>
        <Icon icon={ChevronsUpDown} size={18} color="text-muted" />
      </Pressable>
      {isOpen && <OptionSheet {...sheetProps} title={label} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}
