import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useThemeColors } from "../../theme/colors";
import { FLOATING_SHADOW } from "../../theme/shadows";
import { Button, type ButtonProps } from "./Button";
import { ContourBackground } from "./ContourBackground";
import { Icon, type IconGlyph } from "./Icon";
import { Text } from "./Text";

type EmptyStateProps = { icon: IconGlyph; title: string; message: string; action?: ButtonProps; children?: ReactNode };

/** Fills its parent with an illustration, an explanation and the next step. */
export function EmptyState({ icon, title, message, action, children }: EmptyStateProps) {
  const colors = useThemeColors();
  return (
    <ScrollView className="grow" contentContainerClassName="grow items-center justify-center px-6 pt-4 pb-10">
      <View aria-hidden className="h-[168px] w-[168px] items-center justify-center overflow-hidden rounded-full">
        <ContourBackground seed={title} regionSize={190} />
        <Svg viewBox="0 0 168 168" style={StyleSheet.absoluteFill}>
          <Path
            d="M22 139C50 134 46 104 84 84S122 38 152 35"
            fill="none"
            stroke={colors.track}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeDasharray="1.5 8"
          />
        </Svg>
        <View
          style={FLOATING_SHADOW}
          className="h-16 w-16 items-center justify-center rounded-full bg-surface-selected"
        >
          <Icon icon={icon} size={30} />
        </View>
      </View>
      <Text role="heading" variant="title" className="mt-4 text-center">
        {title}
      </Text>
      <Text color="text-muted" className="mt-1.5 max-w-[310px] text-center">
        {message}
      </Text>
      {action && <Button className="mt-5 min-w-40" {...action} />}
      {children}
    </ScrollView>
  );
}
