import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

import type { Artwork, Label, Shape } from '../../src/styles/artwork/shapes';

// sharp reads both variables when it first renders text. On macOS, Pango defaults to Core Text.
process.env.FONTCONFIG_FILE = path.join(__dirname, 'fonts.conf');
process.env.PANGOCAIRO_BACKEND = 'fontconfig';

function serializeAttributes(attributes: Shape | Omit<Label, 'text'>): string {
  return Object.entries(attributes)
    .map(([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`)
    .join(' ');
}

function serializeLabel({ text, ...attributes }: Label): string {
  const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<text ${serializeAttributes(attributes)}>${escapedText}</text>`;
}

/** Renders `artwork` as an image that is `pixelWidth` wide. */
export function rasterizeArtwork(artwork: Artwork, pixelWidth: number): Sharp {
  const { width, height, shapes, labels } = artwork;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"
    width="${pixelWidth}" height="${(pixelWidth * height) / width}"
    stroke-linecap="round" stroke-linejoin="round" font-family="Barlow Condensed" font-weight="700">
    ${shapes.map((shape) => `<path ${serializeAttributes(shape)}/>`).join('')}
    ${labels.map(serializeLabel).join('')}
  </svg>`;
  return sharp(Buffer.from(svg));
}
