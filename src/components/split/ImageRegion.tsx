import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CropRect } from '../../domain/split/computeCropRects';
import type { SplitSource } from '../../services/images/openSplitSource';

interface ImageRegionProps {
  source: SplitSource;
  rect: CropRect;
  /** Points per pixel of `source`. */
  scale: number;
}

/** Shows `rect` of `source` by clipping its preview, so that a change of options writes no file. */
export function ImageRegion({ source, rect, scale }: ImageRegionProps): ReactNode {
  const regionSize = { width: rect.width * scale, height: rect.height * scale };
  const imageFrame = {
    left: -rect.originX * scale,
    top: -rect.originY * scale,
    width: source.size.width * scale,
    height: source.size.height * scale,
  };
  return (
    <View aria-hidden style={[styles.region, regionSize]}>
      <Image
        source={source.previewUri}
        contentFit="fill"
        cachePolicy="memory"
        allowDownscaling={false}
        style={[styles.image, imageFrame]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  region: { overflow: 'hidden' },
  image: { position: 'absolute' },
});
