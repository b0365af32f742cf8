import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { getShortStockName, type Stock } from '../../domain/stocks/stock';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { COMPACT_FONT_SCALE, spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { CountedCover } from './CountedCover';

interface StockHeaderProps {
  stock: Stock;
  facts: string;
  badges?: ReactNode;
  count?: number;
}

/** A film's cover and name, inside the `AppBar` of a detail screen. */
export function StockHeader({ stock, facts, badges, count = 1 }: StockHeaderProps): ReactNode {
  const { colors } = useAppTheme();
  const isNarrow = useIsNarrowScreen();
  const labelStyle = { color: colors.appBarLabel };

  return (
    <View style={styles.header}>
      <CountedCover stock={stock} size={isNarrow ? 80 : 104} count={count} />
      <View style={styles.text}>
        <Text
          variant="labelSmall"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={[styles.brand, labelStyle]}
        >
          {stock.brand}
        </Text>
        <Text
          role="heading"
          variant={isNarrow ? 'headlineLarge' : 'displaySmall'}
          numberOfLines={2}
          maxFontSizeMultiplier={1}
          style={{ color: colors.onAppBar }}
        >
          {getShortStockName(stock)}
        </Text>
        <Text
          variant={isNarrow ? 'bodySmall' : 'bodyMedium'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={labelStyle}
        >
          {facts}
        </Text>
        {badges ? <View style={styles.badges}>{badges}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.xs,
  },
  text: { flex: 1 },
  brand: { textTransform: 'uppercase' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 6 },
});
