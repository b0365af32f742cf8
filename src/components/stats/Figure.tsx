import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { COMPACT_FONT_SCALE } from '../../styles/metrics';
import { SecondaryText } from '../common/SecondaryText';

interface FigureProps {
  label: string;
  value: string;
  style?: StyleProp<ViewStyle>;
}

/** A large value above its label, for a card. */
export function Figure({ label, value, style }: FigureProps): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={style}>
      <Text variant="headlineLarge" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {value}
      </Text>
      <SecondaryText variant="labelSmall" style={styles.label}>
        {label}
      </SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { textTransform: 'uppercase' },
});
