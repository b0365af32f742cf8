import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  drawIllustration,
  type IllustrationName,
} from '../../styles/artwork/illustrations/illustrationArtwork';
import { useAppTheme } from '../../styles/theme';
import { ArtworkSvg } from '../covers/ArtworkSvg';

export type { IllustrationName };

interface IllustrationProps {
  name: IllustrationName;
  size?: number;
}

/** A decorative picture for an empty, error or permission state. */
export function Illustration({ name, size = 170 }: IllustrationProps): ReactElement {
  const theme = useAppTheme();

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <ArtworkSvg artwork={drawIllustration(name, theme.dark)} />
    </View>
  );
}
