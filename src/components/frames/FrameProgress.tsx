import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../styles/theme';
import { listIntegers } from '../../utils/numbers';

/** One mark per exposure, filled for each logged frame. The text beside it states the numbers. */
export function FrameProgress({
  frameCount,
  exposures,
}: {
  frameCount: number;
  exposures: number;
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.strip}>
      {listIntegers(1, exposures).map((frameNumber) => {
        const backgroundColor = frameNumber <= frameCount ? colors.primary : colors.surfaceVariant;
        return <View key={frameNumber} style={[styles.mark, { backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, flexDirection: 'row', gap: 1 },
  mark: { flex: 1, height: 8, borderRadius: 1 },
});
