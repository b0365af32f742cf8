import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';

/** A rounded surface without padding. */
export function Card({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactNode {
  const { colors } = useAppTheme();
  const surfaceStyle = {
    backgroundColor: colors.surface,
    boxShadow: `0 1px 2px ${colors.cardShadow}`,
  };
  return <View style={[styles.card, surfaceStyle, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden' },
});
