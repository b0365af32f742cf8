import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../styles/metrics';

const DEFAULT_MIN_COLUMN_WIDTH = 132;

/** Lays out fields or buttons in equal columns, and stacks them when the width is insufficient. */
export function Columns({
  minColumnWidth = DEFAULT_MIN_COLUMN_WIDTH,
  children,
}: PropsWithChildren<{ minColumnWidth?: number }>): ReactNode {
  const { fontScale } = useWindowDimensions();
  const columnStyle = [styles.column, { flexBasis: minColumnWidth * fontScale }];
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={columnStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1 },
});
