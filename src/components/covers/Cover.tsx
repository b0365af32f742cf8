import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COVER_OUTLINE_COLOR } from '../../styles/artwork/colors';
import type { Artwork } from '../../styles/artwork/shapes';
import { ArtworkSvg } from './ArtworkSvg';
import { coverImages } from './coverImages.generated';

const CORNER_RADIUS_RATIO = 0.15;

interface CoverProps {
  coverAsset: string | null;
  /** Called only when no bundled image exists for `coverAsset`. */
  drawFallback: () => Artwork;
  size: number;
}

/** A square cover. It is hidden from screen readers, because the name is always beside it. */
export function Cover({ coverAsset, drawFallback, size }: CoverProps): ReactElement {
  const imageSource = coverAsset === null ? undefined : coverImages[coverAsset];
  const borderRadius = size * CORNER_RADIUS_RATIO;

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, borderRadius }]}>
      {imageSource === undefined ? (
        <ArtworkSvg artwork={drawFallback()} />
      ) : (
        <Image source={imageSource} recyclingKey={coverAsset} style={styles.image} />
      )}
      <View style={[StyleSheet.absoluteFill, styles.outline, { borderRadius }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  image: { flex: 1 },
  outline: { borderWidth: StyleSheet.hairlineWidth, borderColor: COVER_OUTLINE_COLOR },
});
