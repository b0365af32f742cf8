/** Converts an sRGB `level` (0 to 255) to linear light (0 to 1). */
export function linearizeLevel(level: number): number {
  const encoded = level / 255;
  return encoded <= 0.04045 ? encoded / 12.92 : ((encoded + 0.055) / 1.055) ** 2.4;
}

/** Returns the relative luminance (0 to 1) of three sRGB levels (0 to 255). */
export function computeLuminance(red: number, green: number, blue: number): number {
  return (
    0.2126 * linearizeLevel(red) + 0.7152 * linearizeLevel(green) + 0.0722 * linearizeLevel(blue)
  );
}
