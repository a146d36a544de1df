import { memo, useMemo } from "react";
import MarkdownDisplay, { type RenderRules } from "react-native-markdown-display";

import { useServices } from "../../contexts/ServicesContext";
import { useThemeColors } from "../../theme/colors";
import { createMarkdownStyles } from "./markdownStyles";
import { Text } from "./Text";
import { useShowToast } from "./ToastProvider";
import { useAsyncAction } from "./useAsyncAction";

// The default rule fetches the image from any host. This one shows its alternative text.
const RULES: RenderRules = {
  image: (node) => (
    <Text key={node.key} color="text-muted">
      {node.content}
    </Text>
  ),
};

/** Renders another user's text. It loads no images, interprets no HTML, and opens only https links. */
export const Markdown = memo(function Markdown({ text }: { text: string }) {
  const { links } = useServices();
  const colors = useThemeColors();
  const showToast = useShowToast();
  const styles = useMemo(() => createMarkdownStyles(colors), [colors]);
  const opening = useAsyncAction((url: string) => links.openUrl(url), "Couldn't open that link.");

  function openLink(url: string): boolean {
    if (/^https:\/\//i.test(url)) opening.run(url);
    else showToast({ message: "Only secure (https) links can be opened." });
    // Returning true would make the library open the URL.
    return false;
  }

  return (
    <MarkdownDisplay style={styles} rules={RULES} onLinkPress={openLink}>
      {text}
    </MarkdownDisplay>
  );
});
