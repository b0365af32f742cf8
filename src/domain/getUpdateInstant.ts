/**
 * Returns the `updatedAt` for a change to `record`. It never moves backward, although the clock can
 * and another phone's can be ahead; otherwise a merge would prefer the copy from before the change.
 */
export function getUpdateInstant(record: { updatedAt: string }, now: Date): string {
  const previousTime = Date.parse(record.updatedAt);
  return (previousTime > now.getTime() ? new Date(previousTime + 1) : now).toISOString();
}
