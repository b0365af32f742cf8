import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { COMPACT_FONT_SCALE, radius, spacing } from '../../styles/metrics';
import { viewfinderColors } from '../../styles/toolColors';

/** A short instruction that stays legible over any camera image. */
export function ViewfinderHint({ message }: { message: string }): ReactNode {
  return (
    <View style={styles.hint}>
      <Text variant="bodySmall" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: viewfinderColors.panel,
  },
  text: { textAlign: 'center' },
});
