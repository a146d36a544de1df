import { clsx } from "clsx";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg from "react-native-svg";

import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { useThemeColors } from "../../theme/colors";
import { ContourBackground } from "../common/ContourBackground";
import { DottedTrail } from "../common/DottedTrail";
import { Text } from "../common/Text";
import { Logo } from "./Logo";

type AuthLayoutProps = { title: string; subtitle: string; children: ReactNode };

/** The hero takes the height that the form leaves, so the form stays within reach on every phone. */
export function AuthLayout({ title, subtitle, children }: AuthLayoutProps) {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style="light" />
      <ScrollView bounces={false} contentContainerClassName="grow" keyboardShouldPersistTaps="handled">
        <View
          className="max-h-[390px] grow justify-end overflow-hidden px-6 pb-6"
          style={{ paddingTop: insets.top + (isCompact ? 12 : 40) }}
        >
          <ContourBackground seed="hero" regionSize={420} backgroundColor="hero" lineColor="hero-contour" />
          {!isCompact && (
            <View aria-hidden className="absolute right-0" style={{ top: insets.top + 8 }}>
              <Svg width={236} height={96}>
                <DottedTrail
                  path="M6 88C44 88 24 62 36 44S76 12 90 42S160 78 182 42S216 6 240 8"
                  color={colors.accent}
                />
              </Svg>
            </View>
          )}
          <View className={clsx("gap-2.5", isCompact && "flex-row items-center")}>
            <Logo size={isCompact ? 44 : 56} />
            <Text
              role="heading"
              variant="display"
              color="on-hero"
              className={isCompact ? "text-[38px] leading-[46px]" : "text-[48px] leading-[58px]"}
            >
              {title}
            </Text>
          </View>
          <Text color="on-hero-muted">{subtitle}</Text>
        </View>
        <View className="gap-4 px-6 pt-6" style={{ paddingBottom: insets.bottom + 24 }}>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
