/**
 * Artwork is plain data, so that react-native-svg (at run time) and sharp (in scripts/) render
 * the same drawings. All lengths are in view box units.
 */
export interface Artwork {
  width: number;
  height: number;
  shapes: Shape[];
  /** Drawn above `shapes`, in the cover font. */
  labels: Label[];
}

/** The attributes of one SVG path. Strokes have round caps and joins. */
export interface Shape {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
  transform?: string;
}

/** One line of text whose baseline starts at (`x`, `y`). */
export interface Label {
  text: string;
  x: number;
  y: number;
  fontSize: number;
  letterSpacing: number;
  fill: string;
}

export function fillPath(d: string, fill: string): Shape {
  return { d, fill };
}

export function strokePath(d: string, stroke: string, strokeWidth: number): Shape {
  return { d, fill: 'none', stroke, strokeWidth };
}

export function fillRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): Shape {
  if (radius === 0) return fillPath(`M${x} ${y}h${width}v${height}h${-width}Z`, fill);

  const arc = `A${radius} ${radius} 0 0 1`;
  const right = x + width;
  const bottom = y + height;
  return fillPath(
    `M${x + radius} ${y}H${right - radius}${arc} ${right} ${y + radius}` +
      `V${bottom - radius}${arc} ${right - radius} ${bottom}` +
      `H${x + radius}${arc} ${x} ${bottom - radius}` +
      `V${y + radius}${arc} ${x + radius} ${y}Z`,
    fill,
  );
}

export function fillCircle(centerX: number, centerY: number, radius: number, fill: string): Shape {
  return fillRect(centerX - radius, centerY - radius, 2 * radius, 2 * radius, fill, radius);
}

/** Returns the outline of a filled `shape`, in its fill color. */
export function outlineShape(shape: Shape, strokeWidth: number): Shape {
  return strokePath(shape.d, shape.fill, strokeWidth);
}

export function fadeShape(shape: Shape, opacity: number): Shape {
  return { ...shape, opacity };
}

/** Applies the SVG `transform` after any transform that a shape already has. */
export function transformShapes(transform: string, shapes: Shape[]): Shape[] {
  return shapes.map((shape) => ({
    ...shape,
    transform: shape.transform ? `${transform} ${shape.transform}` : transform,
  }));
}

export function repeatShape(count: number, drawShape: (index: number) => Shape | Shape[]): Shape[] {
  return Array.from({ length: count }, (_, index) => drawShape(index)).flat();
}
