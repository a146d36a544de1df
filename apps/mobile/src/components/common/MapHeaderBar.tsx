import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./IconButton";

/** Floats a back button, and `children` on the right, over a screen that has no native header. */
export function MapHeaderBar({ children }: { children?: ReactNode }) {
  const navigation = useNavigation();
  const top = useSafeAreaInsets().top + 8;
  return (
    <>
      <View className="absolute left-4" style={{ top }}>
        <IconButton icon={ChevronLeft} label="Back" variant="floating" onPress={navigation.goBack} />
      </View>
      <View className="absolute right-4 flex-row gap-2" style={{ top }}>
        {children}
      </View>
    </>
  );
}
