import { clsx } from "clsx";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ComponentProps, type ComponentRef, type Ref, useState } from "react";
import { TextInput, View } from "react-native";

import { useThemeColors } from "../../theme/colors";
import { Field } from "./Field";
import { IconButton } from "./IconButton";

export type TextFieldProps = Omit<ComponentProps<typeof TextInput>, "ref" | "style" | "onBlur" | "onFocus"> & {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  isPassword?: boolean;
  onBlur?(): void;
  ref?: Ref<ComponentRef<typeof TextInput>>;
};

export function TextField(props: TextFieldProps) {
  const { label, isLabelHidden, hint, error, isPassword = false, onBlur, className, ...inputProps } = props;
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const validBorderClass = isFocused ? "border-text" : "border-border";
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error} className={className}>
      <View
        className={clsx(
          "flex-row items-center rounded-[14px] border bg-surface",
          error ? "border-danger" : validBorderClass,
        )}
      >
        <TextInput
          aria-label={label}
          secureTextEntry={isPassword && !isRevealed}
          autoCapitalize={isPassword ? "none" : undefined}
          autoCorrect={isPassword ? false : undefined}
          placeholderTextColor={colors["text-muted"]}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={2}
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={{ outlineStyle: "solid", outlineWidth: 0 }}
          className={clsx(
            "min-w-0 flex-1 px-3.5 font-regular text-[17px] text-text",
            inputProps.multiline ? "max-h-56 min-h-24 py-3" : "min-h-[50px] py-2",
          )}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? "Hide password" : "Show password"}
            color="text-muted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}
