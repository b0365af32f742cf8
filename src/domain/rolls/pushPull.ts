const THIRDS = ['', '⅓', '⅔'];

interface PushPull {
  direction: 'push' | 'pull';
  /** Signed stops, such as "+2" or "−⅔". */
  stops: string;
}

/** Compares the shot ISO with the box speed, to a third of a stop. Null when they agree. */
export function computePushPull(boxIso: number | null, shotIso: number | null): PushPull | null {
  if (!boxIso || !shotIso) return null;
  const thirdCount = Math.round(3 * Math.abs(Math.log2(shotIso / boxIso)));
  if (thirdCount === 0) return null;

  const magnitude = `${Math.floor(thirdCount / 3) || ''}${THIRDS[thirdCount % 3]}`;
  return shotIso > boxIso
    ? { direction: 'push', stops: `+${magnitude}` }
    : { direction: 'pull', stops: `−${magnitude}` };
}
