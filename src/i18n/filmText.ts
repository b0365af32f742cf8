import type { TFunction } from 'i18next';

import type { FilmFormat } from '../domain/formats';
import { computePushPull } from '../domain/rolls/pushPull';
import type { Roll } from '../domain/rolls/roll';
import type { StockSummary } from '../domain/rolls/summarizeStock';
import { getFilmType } from '../domain/stocks/filmType';
import type { Stock } from '../domain/stocks/stock';

export function formatIso(iso: number | null): string | null {
  return iso === null ? null : `ISO ${iso}`;
}

export function formatFilmType(t: TFunction, stock: Stock): string | null {
  const filmType = getFilmType(stock);
  return filmType && t(`filmKinds.${filmType}`);
}

/** Returns null where the process only repeats the film type. */
export function formatProcess(t: TFunction, { process, kind }: Stock): string | null {
  if (process === 'Instant') return null;
  if (process === 'B&W') return kind === 'bw' ? null : t('filmKinds.bw');
  return process === 'B&W reversal' ? t('film.reversalProcess') : process;
}

export function formatFilmFormats(t: TFunction, formats: readonly FilmFormat[]): string {
  return formats.map((format) => t(`filmFormats.${format}`)).join(t('common.listSeparator'));
}

export function formatPushPull(
  t: TFunction,
  boxIso: number | null,
  shotIso: number | null,
): string | null {
  const pushPull = computePushPull(boxIso, shotIso);
  return pushPull && t(`film.${pushPull.direction}`, { stops: pushPull.stops });
}

/** Formats "3 rolls", or "3 sheets" for sheet film. */
export function formatQuantity(t: TFunction, count: number, isSheetFilm: boolean): string {
  return t(isSheetFilm ? 'common.sheetCount' : 'common.rollCount', { count });
}

export function formatFilmCount(t: TFunction, rolls: readonly Roll[]): string {
  const isSheetFilm = rolls.length > 0 && rolls.every((roll) => roll.format === 'sheet');
  return formatQuantity(t, rolls.length, isSheetFilm);
}

/** Formats "12 rolls", "25 sheets" or "12 rolls and 25 sheets"; null when both counts are 0. */
export function formatRollsAndSheets(
  t: TFunction,
  { rollCount, sheetCount }: StockSummary,
): string | null {
  const rolls = rollCount > 0 ? t('common.rollCount', { count: rollCount }) : null;
  const sheets = sheetCount > 0 ? t('common.sheetCount', { count: sheetCount }) : null;
  return rolls && sheets ? t('common.rollsAndSheets', { rolls, sheets }) : (rolls ?? sheets);
}
