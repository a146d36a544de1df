import { HeaderHeightContext } from "@react-navigation/elements";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useContext, useLayoutEffect } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

type StackScreenProps = {
  /** Shown in the native header. Omit it on a route with `headerShown: false`. */
  title?: string;
  headerRight?: ReactNode;
  /** Buttons in a row, pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  children: ReactNode;
};

/** The scaffold of a screen in the root stack. */
export function StackScreen({ title, headerRight, footer, children }: StackScreenProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext);

  useLayoutEffect(() => {
    if (title === undefined) return;
    navigation.setOptions({ title, headerRight: headerRight ? () => headerRight : undefined });
  }, [navigation, title, headerRight]);

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={headerHeight} style={{ flex: 1 }}>
      <View className="flex-1 bg-background" style={{ paddingBottom: footer ? 0 : insets.bottom }}>
        {children}
      </View>
      {footer && (
        <View
          className="flex-row gap-2.5 border-border border-t bg-surface px-4 pt-3"
          style={{ paddingBottom: Math.max(insets.bottom, 12) }}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
