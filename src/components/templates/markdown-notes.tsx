import { StyleSheet } from "react-native";
import Markdown, { MarkdownIt } from "react-native-markdown-display";

import { useOpenWebPage } from "@/hooks/device/use-open-web-page";
import type { Colors } from "@/theme/colors";
import { fontFamilies } from "@/theme/fonts";
import { radius, spacing } from "@/theme/metrics";
import { typography } from "@/theme/typography";
import { useTheme } from "@/theme/use-theme";

// The typographer would turn the inch mark in 17" into a quote, and images need a connection.
const parser = MarkdownIt({ typographer: false }).disable("image");

interface MarkdownNotesProps {
  markdown: string;
}

export function MarkdownNotes({ markdown }: MarkdownNotesProps) {
  const { colors } = useTheme();
  const openWebPage = useOpenWebPage();

  function handleLinkPress(url: string) {
    void openWebPage(url);
    // False stops the library from opening the link too.
    return false;
  }

  return (
    <Markdown markdownit={parser} style={createStyles(colors)} onLinkPress={handleLinkPress}>
      {markdown}
    </Markdown>
  );
}

function createStyles(colors: Colors) {
  const box = {
    backgroundColor: colors.fill,
    borderColor: colors.border,
    borderRadius: radius.tag,
  };
  return StyleSheet.create({
    body: { ...typography.body, color: colors.text, gap: spacing.sm },
    paragraph: { marginTop: 0, marginBottom: 0 },
    heading1: typography.figure,
    heading2: typography.title,
    heading3: typography.bodyStrong,
    heading4: typography.bodyStrong,
    heading5: typography.bodyStrong,
    heading6: typography.bodyStrong,
    strong: { fontFamily: fontFamilies.bold, fontWeight: "normal" },
    link: { color: colors.link },
    bullet_list: { gap: spacing.xs },
    ordered_list: { gap: spacing.xs },
    blockquote: box,
    code_inline: box,
    code_block: box,
    fence: box,
    hr: { backgroundColor: colors.border },
    table: { borderColor: colors.border },
    tr: { borderColor: colors.border },
  });
}
