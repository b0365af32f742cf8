import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { Stock } from '../../domain/stocks/stock';
import { radius } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { fontFamilies } from '../../styles/typography';
import { FilmCover } from '../covers/FilmCover';

interface CountedCoverProps {
  stock: Stock;
  size: number;
  count: number;
}

/** A cover with the number of identical rolls on its corner. */
export function CountedCover({ stock, size, count }: CountedCoverProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View>
      <FilmCover stock={stock} size={size} />
      {count > 1 && (
        <View
          style={[styles.badge, { backgroundColor: colors.onSurface, borderColor: colors.surface }]}
        >
          <Text
            allowFontScaling={false}
            style={[styles.count, { color: colors.surface }]}
          >{`×${count}`}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -6,
    right: -8,
    paddingHorizontal: 6,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  count: { fontFamily: fontFamilies.cover, fontSize: 15, lineHeight: 19 },
});
