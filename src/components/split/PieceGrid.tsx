import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import type { CropRect } from '../../domain/split/computeCropRects';
import type { SplitSource } from '../../services/images/openSplitSource';
import { COMPACT_FONT_SCALE, SCREEN_MARGIN, spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { DecorativeIcon } from '../common/DecorativeIcon';
import { SectionLabel } from '../common/SectionLabel';
import { ImageRegion } from './ImageRegion';

const COLUMN_COUNT = 3;
const GRID_GAP = spacing.sm;

interface PieceGridProps {
  source: SplitSource;
  rects: CropRect[];
  savedCount: number;
  onShare: (rect: CropRect) => void;
}

/** One card per piece. A tap shares it. */
export function PieceGrid({ source, rects, savedCount, onShare }: PieceGridProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const gridWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const cardWidth = Math.floor((gridWidth - (COLUMN_COUNT - 1) * GRID_GAP) / COLUMN_COUNT);

  return (
    <>
      <SectionLabel label={t('split.tapToShare')} />
      <View style={styles.grid}>
        {rects.map((rect, index) => {
          const number = index + 1;
          const isSaved = index < savedCount;
          return (
            <Card key={number} style={{ width: cardWidth }}>
              <TouchableRipple
                role="button"
                aria-label={t(isSaved ? 'split.shareSavedPiece' : 'split.sharePiece', { number })}
                onPress={() => onShare(rect)}
              >
                <View>
                  <ImageRegion source={source} rect={rect} scale={cardWidth / rect.width} />
                  {isSaved && (
                    <View style={styles.badge}>
                      <Badge tone="success" label={t('split.savedBadge')} />
                    </View>
                  )}
                  <View style={styles.caption}>
                    <Text variant="headlineMedium" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                      {number}
                    </Text>
                    <DecorativeIcon name="export-variant" size={20} color={colors.primary} />
                  </View>
                </View>
              </TouchableRipple>
            </Card>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm, right: spacing.sm },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
