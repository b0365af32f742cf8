import sharp from 'sharp';

const RIDGE_COLORS = ['#B98A8C', '#8A7290', '#5A6788', '#3D566E', '#2C4650', '#1D3230'];
const PEAK_SPACING = 190;

function drawRidge(width: number, height: number, ridgeIndex: number): string {
  const baseline = height * (0.42 + ridgeIndex * 0.09);
  const points = Array.from({ length: Math.ceil(width / PEAK_SPACING) + 1 }, (_, index) => {
    const offset = Math.sin(index * 2.3 + ridgeIndex * 1.7) + Math.sin(index * 0.7 + ridgeIndex);
    return `${index * PEAK_SPACING},${baseline + offset * 60}`;
  });
  return `<polygon points="0,${height} ${points.join(' ')} ${width},${height}"
    fill="${RIDGE_COLORS[ridgeIndex]}"/>`;
}

/** Draws mountains at dusk as a PNG of any proportions. */
export function drawLongImage(width: number, height: number): Promise<Buffer> {
  const ridges = RIDGE_COLORS.map((_, index) => drawRidge(width, height, index));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#4E7FB8"/><stop offset="0.42" stop-color="#F6C98E"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    <circle cx="60%" cy="27%" r="130" fill="#FFF3D6"/>
    ${ridges.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
