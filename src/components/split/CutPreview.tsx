import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { isWideImage, type CropRect } from '../../domain/split/computeCropRects';
import { computeCutLayout } from '../../domain/split/computeCutLayout';
import type { SplitSource } from '../../services/images/openSplitSource';
import { COMPACT_FONT_SCALE, SCREEN_MARGIN, spacing } from '../../styles/metrics';
import { darkPalette } from '../../styles/palettes';
import { Card } from '../common/Card';
import { CutMarks } from './CutMarks';
import { ImageRegion } from './ImageRegion';

const CARD_PADDING = spacing.lg;
/** Fits "3000 × 20000" on one line. */
const FIGURE_COLUMN_WIDTH = 112;
/** Of the window height. */
const MAX_HEIGHT_FRACTION = 0.37;
/** Of the card's width, when the figures are beside the image. */
const TALL_IMAGE_WIDTH_FRACTION = 0.28;

interface CutPreviewProps {
  source: SplitSource;
  rects: CropRect[];
}

function SizeFigure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible>
      <Text variant="labelSmall" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.label}>
        {label}
      </Text>
      <Text
        variant="headlineMedium"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

/** The image with its cuts, its trimmed ends and their sizes. It is dark in both themes. */
export function CutPreview({ source, rects }: CutPreviewProps): ReactNode {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const { visibleRect, cutOffsets, startTrim, endTrim } = computeCutLayout(source.size, rects);
  const [piece] = rects;
  const isWide = isWideImage(source.size);

  const contentWidth = windowSize.width - 2 * (SCREEN_MARGIN + CARD_PADDING);
  const maxWidth = isWide ? contentWidth : contentWidth * TALL_IMAGE_WIDTH_FRACTION;
  const maxHeight = windowSize.height * MAX_HEIGHT_FRACTION;
  const scale = Math.min(maxWidth / visibleRect.width, maxHeight / visibleRect.height);

  return (
    <Card style={[styles.card, !isWide && styles.tallCard]}>
      <View
        accessible
        role="img"
        aria-label={t('split.preview')}
        style={isWide ? styles.wideImage : styles.tallImage}
      >
        <View style={styles.outline}>
          <ImageRegion source={source} rect={visibleRect} scale={scale} />
        </View>
        {piece && <CutMarks offsets={cutOffsets.map((offset) => offset * scale)} isWide={isWide} />}
      </View>
      <View style={isWide ? styles.figureRow : styles.figureColumn}>
        <SizeFigure label={t('split.original')} value={t('split.size', { ...source.size })} />
        <SizeFigure
          label={t('split.eachPiece')}
          value={piece ? t('split.size', { ...piece }) : '—'}
        />
        <SizeFigure
          label={t('split.trimmedEnds')}
          value={piece ? t('split.trimSize', { startTrim, endTrim }) : '—'}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.md,
    padding: CARD_PADDING,
    backgroundColor: darkPalette.surface,
  },
  tallCard: { flexDirection: 'row', gap: spacing.lg },
  tallImage: { flex: 1, alignItems: 'center' },
  wideImage: { paddingTop: spacing.md, paddingBottom: spacing.xxl },
  outline: { boxShadow: `0 0 0 1px ${darkPalette.outline}` },
  figureColumn: { width: FIGURE_COLUMN_WIDTH, gap: spacing.lg },
  figureRow: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  label: { color: darkPalette.onSurfaceVariant, textTransform: 'uppercase' },
  value: { color: darkPalette.onSurface },
});
