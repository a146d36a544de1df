import { clsx } from "clsx";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import ImageOff from "lucide-react-native/icons/image-off";
import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";

export type PhotoProps = {
  /** Null while the file is not on this phone. */
  uri: string | null;
  accessibilityLabel: string;
  /** Explains a missing photo in words as well as with an icon. It needs about 110 pt of width. */
  hasStatusText?: boolean;
  /** Sets the size. */
  className: string;
};

export function Photo({ uri, accessibilityLabel, hasStatusText, className }: PhotoProps) {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const isDisplayable = uri !== null && uri !== failedUri;
  const statusText = uri === null ? "Not downloaded yet" : "Can't show this photo";
  return (
    <View
      accessible
      role="img"
      aria-label={isDisplayable ? accessibilityLabel : `${accessibilityLabel}. ${statusText}`}
      className={clsx("items-center justify-center gap-1 overflow-hidden rounded-xl bg-surface-muted", className)}
    >
      {isDisplayable && (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!isDisplayable && <Icon icon={uri === null ? CloudDownload : ImageOff} size={22} color="text-muted" />}
      {!isDisplayable && hasStatusText && (
        <Text variant="badge" color="text-muted" className="px-2 text-center">
          {statusText}
        </Text>
      )}
    </View>
  );
}
