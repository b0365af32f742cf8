import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { radius } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { getToneColors, type Tone } from '../../styles/tones';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  const { background, text } = getToneColors(useAppTheme().colors, tone);
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <Text variant="labelMedium" numberOfLines={2} style={{ color: text }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: radius.badge,
    paddingHorizontal: 7,
    paddingVertical: 2,
  },
});
