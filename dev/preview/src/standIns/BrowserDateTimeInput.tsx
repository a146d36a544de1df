import type { DateTimeInputProps } from "@gravelnote/mobile/src/platform/viewTypes";
import type { ReactElement } from "react";

export function BrowserDateTimeInput({ mode, value, accessibilityLabel, onChange }: DateTimeInputProps): ReactElement {
  return (
    <input
      type={mode}
      value={value}
      aria-label={accessibilityLabel}
      className="h-12 min-w-0 rounded-xl border border-border bg-surface px-3 font-regular text-base text-text"
      // The native pickers have no empty value.
      onChange={(event) => event.target.value && onChange(event.target.value)}
    />
  );
}
