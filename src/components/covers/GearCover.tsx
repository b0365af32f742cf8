import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findGearModel } from '../../catalog/gearCatalog';
import type { BodyStyle } from '../../catalog/types';
import type { CameraFormat } from '../../domain/formats';
import type { GearType } from '../../domain/gear/gearType';
import { inferBodyStyle } from '../../styles/artwork/gear/bodyStyles';
import { drawGearBanner, drawGearCover } from '../../styles/artwork/gear/gearArtwork';
import { radius } from '../../styles/metrics';
import { ArtworkSvg } from './ArtworkSvg';
import { Cover } from './Cover';

interface CoverGear {
  type: GearType;
  brand: string;
  modelId: string | null;
  format: CameraFormat | null;
}

interface GearAppearance {
  brand: string;
  bodyStyle: BodyStyle;
  coverAsset: string | null;
}

function getAppearance({ type, brand, modelId, format }: CoverGear): GearAppearance {
  const model = modelId === null ? undefined : findGearModel(modelId);
  return model ?? { brand, bodyStyle: inferBodyStyle(type, format), coverAsset: null };
}

export function GearCover({ gear, size = 76 }: { gear: CoverGear; size?: number }): ReactElement {
  const { brand, bodyStyle, coverAsset } = getAppearance(gear);

  return (
    <Cover
      coverAsset={coverAsset}
      drawFallback={() => drawGearCover(brand, bodyStyle)}
      size={size}
    />
  );
}

export function GearBanner({ gear }: { gear: CoverGear }): ReactElement {
  const { brand, bodyStyle } = getAppearance(gear);
  const artwork = drawGearBanner(brand, bodyStyle);

  return (
    <View aria-hidden style={[styles.banner, { aspectRatio: artwork.width / artwork.height }]}>
      <ArtworkSvg artwork={artwork} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { width: '100%', borderRadius: radius.card, overflow: 'hidden' },
});
