import { useMemo, useState } from 'react';
import { View, type TextStyle } from 'react-native';
import { useMarkdown, type MarkedStyles } from 'react-native-marked';

import { radii, spacing } from '@/theme/dimensions';
import { fontFamilies, typography } from '@/theme/typography';
import { useThemeColors } from '@/theme/useThemeColors';

import { ArticleRenderer } from './ArticleRenderer';

function createStyles(colors: ReturnType<typeof useThemeColors>): MarkedStyles {
  // Each font file has one weight, so the library's default weights are reset.
  const text: TextStyle = {
    ...typography.bodyLarge,
    lineHeight: 26,
    fontWeight: 'normal',
    color: colors.textSecondary,
  };
  const heading: TextStyle = {
    fontWeight: 'normal',
    color: colors.text,
    marginTop: spacing[6],
    marginBottom: spacing[1],
    paddingBottom: 0,
    borderBottomWidth: 0,
  };
  const majorHeading = { ...typography.title, ...heading };
  const minorHeading = { ...typography.subheading, ...heading };

  return {
    text,
    li: text,
    em: text,
    strikethrough: text,
    strong: { ...text, fontFamily: fontFamilies.bodyStrong, color: colors.text },
    link: { ...text, fontStyle: 'normal', textDecorationLine: 'underline', color: colors.primary },
    codespan: { ...text, fontStyle: 'normal', backgroundColor: colors.surfaceMuted },
    codeText: text,
    code: { backgroundColor: colors.surfaceMuted, borderRadius: radii.chip },
    h1: majorHeading,
    h2: majorHeading,
    h3: minorHeading,
    h4: minorHeading,
    h5: minorHeading,
    h6: minorHeading,
    paragraph: { paddingVertical: spacing[2] },
    blockquote: {
      opacity: 1,
      marginVertical: spacing[2],
      paddingVertical: spacing[1],
      paddingLeft: spacing[4],
      paddingRight: spacing[4],
      borderLeftWidth: 0,
      borderRadius: radii.control,
      backgroundColor: colors.surfaceMuted,
    },
    hr: { borderBottomColor: colors.border, marginVertical: spacing[4] },
    table: { borderColor: colors.border },
  };
}

export function ArticleMarkdown({ markdown }: { markdown: string }) {
  const colors = useThemeColors();
  const styles = useMemo(() => createStyles(colors), [colors]);
  const [renderer] = useState(() => new ArticleRenderer());
  return <View>{useMarkdown(markdown, { renderer, styles })}</View>;
}
