import {
  computeIncidentReading,
  computeSpotReading,
  formatEv,
} from '../../../domain/exposure/meterReading';

function buildGrayPixels(...levels: number[]): Uint8Array {
  return Uint8Array.from(levels.flatMap((level) => [level, level, level, 255]));
}

describe('computeSpotReading', () => {
  it('equals the frame reading on middle gray', () => {
    expect(computeSpotReading(13, buildGrayPixels(118))).toMatchObject({
      ev100: expect.closeTo(13, 1),
    });
  });

  it('averages in linear light', () => {
    // Level 162 has twice the luminance of middle gray.
    expect(computeSpotReading(13, buildGrayPixels(0, 162))).toMatchObject({
      ev100: expect.closeTo(13, 1),
    });
  });

  it('gives no number when half of the spot is clipped', () => {
    expect(computeSpotReading(13, buildGrayPixels(255, 118))).toEqual({ status: 'spotClipped' });
  });

  it('tolerates a small highlight', () => {
    expect(computeSpotReading(13, buildGrayPixels(255, 90, 90, 90, 90)).status).toBe('measured');
  });

  it('gives no number for a black spot', () => {
    expect(computeSpotReading(13, buildGrayPixels(3))).toEqual({ status: 'spotBlack' });
  });
});

describe('computeIncidentReading', () => {
  it.each([
    [2.5, 0],
    [80, 5],
    [320, 7],
    [2560, 10],
    [40_960, 14],
  ])('converts %d lux to EV %d', (lux, ev100) => {
    expect(computeIncidentReading(lux)).toEqual({ status: 'measured', ev100 });
  });

  it('gives no number at 0 lux', () => {
    expect(computeIncidentReading(0)).toEqual({ status: 'noIlluminance' });
  });
});

it('formats an EV just below 0 without a sign', () => {
  expect(formatEv(-0.01)).toBe('0.0');
});
