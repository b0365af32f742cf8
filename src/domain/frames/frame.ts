import { z } from 'zod';

import { exposureCountSchema, idSchema, instantSchema, noteSchema } from '../fieldSchemas';

export const frameSchema = z.object({
  rollId: idSchema,
  /** A roll's frames are numbered from 1, without gaps, up to its `exposures`. */
  frameNumber: exposureCountSchema,
  capturedAt: instantSchema,
  fNumber: z.number().positive().nullable(),
  exposureSeconds: z.number().positive().nullable(),
  lensId: idSchema.nullable(),
  note: noteSchema,
});

export type Frame = z.infer<typeof frameSchema>;
export type FrameExposure = Pick<Frame, 'fNumber' | 'exposureSeconds'>;

export const frameFormSchema = frameSchema.pick({
  fNumber: true,
  exposureSeconds: true,
  lensId: true,
  note: true,
});
export type FrameEdit = z.infer<typeof frameFormSchema>;
