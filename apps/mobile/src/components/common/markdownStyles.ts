import { StyleSheet } from "react-native";

import type { ColorToken } from "../../theme/colors";
import fontFamilies from "../../theme/fontFamilies.json";

/** Overrides every colour and font weight in the Markdown library's default styles. */
export function createMarkdownStyles(colors: Record<ColorToken, string>) {
  const strong = { fontFamily: fontFamilies.heavy, fontWeight: "normal" } as const;
  const heading = { ...strong, fontSize: 17, lineHeight: 22, marginTop: 4 };
  const code = { backgroundColor: colors["surface-muted"], borderWidth: 0, borderRadius: 8, fontSize: 14 };
  return StyleSheet.create({
    body: { color: colors.text, fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22, gap: 8 },
    paragraph: { marginTop: 0, marginBottom: 0 },
    strong,
    heading1: { ...heading, fontSize: 20, lineHeight: 25 },
    heading2: heading,
    heading3: heading,
    heading4: heading,
    heading5: heading,
    heading6: heading,
    link: { color: colors["accent-text"] },
    blocklink: { borderBottomWidth: 0 },
    blockquote: { backgroundColor: "transparent", borderColor: colors.border, marginLeft: 0, paddingHorizontal: 12 },
    code_inline: { ...code, padding: 0 },
    code_block: code,
    fence: code,
    hr: { backgroundColor: colors.border },
    table: { borderColor: colors.border },
    tr: { borderColor: colors.border },
  });
}
