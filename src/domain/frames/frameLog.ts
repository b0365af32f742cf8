import type { Gear } from '../gear/gear';
import { getLens } from '../rolls/getLens';
import type { Roll } from '../rolls/roll';
import { RuleError } from '../RuleError';
import type { Frame, FrameEdit, FrameExposure } from './frame';

export function isRollFull(roll: Pick<Roll, 'exposures'>, frameCount: number): boolean {
  return frameCount >= (roll.exposures ?? 0);
}

export function canLogFrame(roll: Roll, frameCount: number): boolean {
  return roll.stage === 'loaded' && !isRollFull(roll, frameCount);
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
  if (isRollFull(roll, frames.length)) {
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

export function applyFrameEdit(
  frames: readonly Frame[],
  frameNumber: number,
  edit: FrameEdit,
  gear: readonly Gear[],
): Frame[] {
  const editedFrame = frames.find((frame) => frame.frameNumber === frameNumber);
  if (!editedFrame) throw new RuleError('recordMissing', `No frame has frameNumber ${frameNumber}`);

  const isLensUnchanged = edit.lensId === editedFrame.lensId;
  const lensId = isLensUnchanged ? edit.lensId : (getLens(gear, edit.lensId)?.id ?? null);
  return frames.map((frame) => (frame === editedFrame ? { ...frame, ...edit, lensId } : frame));
}

/** Removes frame `frameNumber` and renumbers the later frames. */
export function removeFrame(frames: readonly Frame[], frameNumber: number): Frame[] {
  return frames
    .filter((frame) => frame.frameNumber !== frameNumber)
    .map((frame, index) => ({ ...frame, frameNumber: index + 1 }));
}
