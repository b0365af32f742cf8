import type { ReactElement } from 'react';
import Svg, { Path, Text } from 'react-native-svg';

import type { Artwork } from '../../styles/artwork/shapes';
import { fontFamilies } from '../../styles/typography';

interface ArtworkSvgProps {
  artwork: Artwork;
}

/** Scales `artwork` to its parent. SVG text ignores the system font size. */
export function ArtworkSvg({ artwork }: ArtworkSvgProps): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${artwork.width} ${artwork.height}`}>
      {artwork.shapes.map((shape, index) => (
        <Path key={index} strokeLinecap="round" strokeLinejoin="round" {...shape} />
      ))}
      {artwork.labels.map(({ text, ...attributes }, index) => (
        <Text key={index} fontFamily={fontFamilies.cover} {...attributes}>
          {text}
        </Text>
      ))}
    </Svg>
  );
}
