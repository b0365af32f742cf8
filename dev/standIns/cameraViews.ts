export const VIEW_SIZE = { width: 780, height: 1040 };

const LANDSCAPE = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop offset="0.1" stop-color="#6C9FCD"/><stop offset="0.6" stop-color="#E3D6BA"/>
  </linearGradient>
  <rect width="390" height="520" fill="url(#sky)"/>
  <circle cx="330" cy="190" r="44" fill="#FFFFFF" opacity="0.25"/>
  <circle cx="330" cy="190" r="30" fill="#FFFFFF"/>
  <path d="M0 290 80 196 150 264 232 178 390 318V520H0Z" fill="#5A708C"/>
  <path d="M232 178 262 204.6 244 201 232 212 221 201 206 205.3Z" fill="#E8ECF1"/>
  <path d="M0 322Q110 270 220 318T390 304V520H0Z" fill="#3F6148"/>
  <path d="M0 392Q170 350 390 398V520H0Z" fill="#33503F"/>
  <ellipse cx="195" cy="335" rx="24" ry="4" fill="#2A4233"/>
  <path d="M180 262H210L207 335H198L195 282 192 335H183Z" fill="#1F2B3D"/>
  <path d="M175 264 179 218H211L215 264" fill="none" stroke="#A8442E" stroke-width="9"
    stroke-linecap="round" stroke-linejoin="round"/>
  <rect x="179" y="210" width="32" height="57" rx="8" fill="#C4553B"/>
  <circle cx="195" cy="197" r="11" fill="#E9BE98"/>
  <path d="M183 197A12 12 0 0 1 207 197Q195 189 183 197Z" fill="#2B2320"/>`;

const FILM_BOX = `
  <rect width="390" height="520" fill="#6B5644"/>
  <path d="M0 110H390M0 250H390M0 400H390" stroke="#5C4939" stroke-width="3"/>
  <rect x="56" y="186" width="290" height="164" rx="6" fill="#000000" opacity="0.25"/>
  <rect x="50" y="178" width="290" height="164" rx="6" fill="#F2B21B"/>
  <rect x="50" y="222" width="290" height="76" fill="#4B2C7F"/>
  <g font-family="sans-serif" font-weight="700">
    <text x="68" y="209" font-size="22" fill="#2B1D00">KODAK</text>
    <text x="68" y="274" font-size="36" fill="#FFFFFF">PORTRA 400</text>
    <text x="68" y="326" font-size="16" fill="#2B1D00">135-36</text>
    <text x="322" y="326" font-size="16" fill="#2B1D00" text-anchor="end">EXP 2026-08</text>
  </g>`;

/** Returns the picture that the stand-in camera sees, as an SVG data URI. */
export function drawCameraView(viewName: string | null): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 390 520"
    width="${VIEW_SIZE.width}" height="${VIEW_SIZE.height}">
    ${viewName === 'box' ? FILM_BOX : LANDSCAPE}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
