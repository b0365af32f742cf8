import type { TFunction } from 'i18next';

import { getFilmFormatOfCamera } from '../domain/formats';
import type { Gear } from '../domain/gear/gear';
import type { TimeOwned } from '../domain/gear/ownership';
import { joinFacts } from '../utils/text';

/** Formats format and mount ("120 · 6×7 · Mamiya RB67"), or the type when neither is known. */
export function formatGearFacts(
  t: TFunction,
  { type, format, mount }: Pick<Gear, 'type' | 'format' | 'mount'>,
): string {
  const isMediumFormat = format !== null && getFilmFormatOfCamera(format) === '120';
  const facts = joinFacts([
    isMediumFormat && t('filmFormats.120'),
    format && t(`gear.formats.${format}`),
    mount,
  ]);
  return facts || t(`gear.types.${type}`);
}

export function formatTimeOwned(t: TFunction, { years, months, totalDays }: TimeOwned): string {
  if (years > 0 && months > 0) return t('gear.duration.yearsAndMonths', { years, months });
  if (years > 0) return t('gear.duration.years', { count: years });
  if (months > 0) return t('gear.duration.months', { count: months });
  return t('common.dayCount', { count: totalDays });
}
