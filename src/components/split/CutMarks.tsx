import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Svg, { Line } from 'react-native-svg';

import { spacing } from '../../styles/metrics';
import { darkPalette } from '../../styles/palettes';

const LINE_WIDTH = 1.5;

interface CutMarksProps {
  /** The edges of the pieces along the long axis of the parent, in points. */
  offsets: number[];
  isWide: boolean;
}

function CutLine({ isWide }: { isWide: boolean }): ReactNode {
  return (
    <View style={isWide ? styles.verticalLine : styles.horizontalLine}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line
          x2={isWide ? 0 : '100%'}
          y2={isWide ? '100%' : 0}
          stroke={darkPalette.accent}
          // The stroke is centered on the edge of the view, which clips one half.
          strokeWidth={2 * LINE_WIDTH}
          strokeDasharray="6 4"
        />
      </Svg>
    </View>
  );
}

/** Covers its parent with a line at each cut, the piece numbers, and a scrim on each trimmed end. */
export function CutMarks({ offsets, isWide }: CutMarksProps): ReactNode {
  const [trimLength, ...pieceEnds] = offsets;
  const direction = isWide && styles.row;
  const trimmedEnd = <View style={[styles.trimmedEnd, { flexBasis: trimLength }]} />;

  return (
    <View style={[StyleSheet.absoluteFill, direction]}>
      {trimmedEnd}
      <CutLine isWide={isWide} />
      {pieceEnds.map((pieceEnd, index) => (
        <View key={pieceEnd} style={[styles.piece, direction]}>
          <View style={[styles.piece, isWide ? styles.numberBelow : styles.numberBeside]}>
            <Text variant="headlineMedium" allowFontScaling={false} style={styles.number}>
              {index + 1}
            </Text>
          </View>
          <CutLine isWide={isWide} />
        </View>
      ))}
      {trimmedEnd}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  piece: { flex: 1, zIndex: 1 },
  trimmedEnd: { backgroundColor: darkPalette.surface, opacity: 0.64 },
  horizontalLine: { height: LINE_WIDTH, marginVertical: -LINE_WIDTH / 2 },
  verticalLine: { width: LINE_WIDTH, marginHorizontal: -LINE_WIDTH / 2 },
  numberBeside: { justifyContent: 'center', paddingLeft: spacing.sm },
  numberBelow: { justifyContent: 'flex-end', alignItems: 'center' },
  number: { color: darkPalette.onSurface },
});
