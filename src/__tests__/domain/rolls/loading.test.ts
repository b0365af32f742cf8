import { buildGear, buildRollInCamera } from '../../../../test/builders';
import type { Gear } from '../../../domain/gear/gear';
import { computePushPull } from '../../../domain/rolls/pushPull';
import { rankCameras } from '../../../domain/rolls/rankCameras';
import type { Roll } from '../../../domain/rolls/roll';
import { suggestExposureCount } from '../../../domain/rolls/suggestExposureCount';

describe('suggestExposureCount', () => {
  it.each([
    ['135', '135', 36],
    ['half_frame', '135', 72],
    ['6x4.5', '120', 16],
    ['6x6', '120', 12],
    ['6x7', '120', 10],
    ['6x9', '120', 8],
    ['110', '110', 24],
    ['instax', 'instax', 10],
    ['sheet', 'sheet', 1],
    [null, '120', 12],
    ['other', 'sheet', 1],
    ['other', 'other', 36],
  ] as const)(
    'suggests for camera format %s and film format %s a count of %i',
    (cameraFormat, rollFormat, expectedCount) => {
      expect(suggestExposureCount(cameraFormat, rollFormat, 'color_neg')).toBe(expectedCount);
    },
  );

  it.each([
    ['other', 'other', 8],
    [null, 'other', 8],
    ['other', 'instax', 10],
    ['instax', 'other', 10],
  ] as const)(
    'suggests for camera format %s and instant film of format %s a count of %i',
    (cameraFormat, rollFormat, expectedCount) => {
      expect(suggestExposureCount(cameraFormat, rollFormat, 'instant')).toBe(expectedCount);
    },
  );
});

describe('rankCameras', () => {
  const firstCamera = buildGear();
  const secondCamera = buildGear();
  const rankFor135 = (gear: Gear[], rolls: Roll[] = []) =>
    rankCameras('135', gear, rolls).map((choice) => choice.camera);

  it('ranks a loaded camera that fits before an empty one that does not', () => {
    const mediumFormatCamera = buildGear({ format: '6x6' });

    expect(rankFor135([mediumFormatCamera, firstCamera], [buildRollInCamera(firstCamera)])).toEqual(
      [firstCamera, mediumFormatCamera],
    );
  });

  it('ranks an empty camera before a loaded one', () => {
    expect(rankFor135([firstCamera, secondCamera], [buildRollInCamera(firstCamera)])).toEqual([
      secondCamera,
      firstCamera,
    ]);
  });

  it('ranks the last used camera first among equals', () => {
    const rolls = [buildRollInCamera(secondCamera, { stage: 'finished' })];

    expect(rankFor135([firstCamera, secondCamera], rolls)).toEqual([secondCamera, firstCamera]);
  });

  it('omits sold cameras and other gear', () => {
    expect(rankFor135([buildGear({ status: 'sold' }), buildGear({ type: 'lens' })])).toEqual([]);
  });
});

describe('computePushPull', () => {
  it.each([
    [1600, { direction: 'push', stops: '+2' }],
    [1000, { direction: 'push', stops: '+1⅓' }],
    [250, { direction: 'pull', stops: '−⅔' }],
    [400, null],
    [null, null],
  ])('compares shot ISO %s with box speed 400', (shotIso, expectedResult) => {
    expect(computePushPull(400, shotIso)).toEqual(expectedResult);
  });
});
