import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../styles/metrics';
import { darkPalette, lightPalette } from '../../styles/palettes';

const CORNER_SIZE = 28;
const CORNER_LINE_WIDTH = 3;
/** Larger than any viewfinder, which clips the shadow. */
const SCRIM_SPREAD = 800;

const CORNER_STYLES = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** A frame to aim with. The whole photo is read, because a date's label may be outside the frame. */
export function ScanGuide({ aspectRatio }: { aspectRatio: number }): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.guide]}>
      <View style={[styles.frame, { aspectRatio }]}>
        {CORNER_STYLES.map((cornerStyle, index) => (
          <View key={index} style={[styles.corner, cornerStyle]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  frame: {
    width: '84%',
    borderRadius: radius.card,
    boxShadow: `0 0 0 ${SCRIM_SPREAD}px ${lightPalette.backdrop}`,
  },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderColor: darkPalette.accent,
    borderTopWidth: CORNER_LINE_WIDTH,
    borderLeftWidth: CORNER_LINE_WIDTH,
    borderTopLeftRadius: radius.card,
  },
});
