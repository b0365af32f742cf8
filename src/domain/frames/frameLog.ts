import type { Roll } from '../rolls/roll';
import { RuleError } from '../RuleError';
import type { Frame, FrameExposure } from './frame';

export function canLogFrame(roll: Roll, frameCount: number): boolean {
  return roll.stage === 'loaded' && frameCount < (roll.exposures ?? 0);
}

/** Appends the next frame. It takes `exposure` when given, else the previous frame's settings. */
export function appendFrame(
  roll: Roll,
  frames: readonly Frame[],
  now: Date,
  exposure?: FrameExposure,
): Frame[] {
  if (roll.stage !== 'loaded') {
    throw new RuleError('stageChanged', `Cannot log a frame: roll ${roll.id} is "${roll.stage}"`);
  }
  if (!canLogFrame(roll, frames.length)) {
    throw new RuleError('rollFull', `Roll ${roll.id} has all of its ${roll.exposures} frames`);
  }

  const previousFrame = frames.at(-1);
  const settings = exposure ?? previousFrame;
  const nextFrame: Frame = {
    rollId: roll.id,
    frameNumber: frames.length + 1,
    capturedAt: now.toISOString(),
    fNumber: settings?.fNumber ?? null,
    exposureSeconds: settings?.exposureSeconds ?? null,
    lensId: previousFrame ? previousFrame.lensId : roll.lensId,
    note: '',
  };
  return [...frames, nextFrame];
}

/** Removes frame `frameNumber` and renumbers the later frames. */
export function removeFrame(frames: readonly Frame[], frameNumber: number): Frame[] {
  return frames
    .filter((frame) => frame.frameNumber !== frameNumber)
    .map((frame, index) => ({ ...frame, frameNumber: index + 1 }));
}
