import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { COMPACT_FONT_SCALE, radius, spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';

interface SummaryBoxProps {
  title: string;
  caption?: string | null;
  figure: string;
}

/** The tinted live summary of a form. */
export function SummaryBox({ title, caption, figure }: SummaryBoxProps): ReactNode {
  const { colors } = useAppTheme();
  const textProps = {
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
    style: { color: colors.onPrimaryContainer },
  };
  return (
    <View accessible style={[styles.box, { backgroundColor: colors.primaryContainer }]}>
      <View style={styles.text}>
        <Text variant="bodyMedium" {...textProps}>
          {title}
        </Text>
        {caption ? (
          <Text variant="bodySmall" {...textProps}>
            {caption}
          </Text>
        ) : null}
      </View>
      <Text variant="headlineLarge" {...textProps}>
        {figure}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  text: { flexGrow: 1, flexBasis: 120 },
});
