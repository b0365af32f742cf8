import { useState, type ReactNode } from 'react';
import { Text } from 'react-native-paper';

import apacheParagraphs from '../../../assets/licenses/Apache-2.0.json';
import openFontParagraphs from '../../../assets/licenses/OFL-1.1.json';
import { BottomSheet } from '../common/BottomSheet';
import { ListRow } from '../common/ListRow';
import { SecondaryText } from '../common/SecondaryText';
import { RowGroup } from './RowGroup';

interface BundledFont {
  name: string;
  attribution: string;
  license: { name: string; paragraphs: string[] };
}

const OPEN_FONT_LICENSE = { name: 'SIL Open Font License 1.1', paragraphs: openFontParagraphs };
const APACHE_LICENSE = { name: 'Apache License 2.0', paragraphs: apacheParagraphs };

// Legal text is not translated.
const BUNDLED_FONTS: BundledFont[] = [
  {
    name: 'IBM Plex Sans',
    attribution: 'Copyright © 2017 IBM Corp. with Reserved Font Name "Plex"',
    license: OPEN_FONT_LICENSE,
  },
  {
    name: 'Barlow Condensed',
    attribution: 'Copyright 2017 The Barlow Project Authors',
    license: OPEN_FONT_LICENSE,
  },
  { name: 'Material Design Icons', attribution: 'By Pictogrammers', license: APACHE_LICENSE },
];

/** One row per bundled font. A row opens the full license. */
export function FontLicenses(): ReactNode {
  const [selectedFont, setSelectedFont] = useState<BundledFont | null>(null);
  return (
    <>
      <RowGroup>
        {BUNDLED_FONTS.map((font) => (
          <ListRow
            key={font.name}
            icon="format-font"
            title={font.name}
            description={font.license.name}
            onPress={() => setSelectedFont(font)}
          />
        ))}
      </RowGroup>
      {selectedFont && (
        <BottomSheet title={selectedFont.name} onDismiss={() => setSelectedFont(null)}>
          <Text variant="titleSmall">{selectedFont.attribution}</Text>
          {selectedFont.license.paragraphs.map((paragraph) => (
            <SecondaryText key={paragraph}>{paragraph}</SecondaryText>
          ))}
        </BottomSheet>
      )}
    </>
  );
}
