import { foldText, normalizeSearchText } from '../../../utils/text';
import { FILM_FORMATS, type FilmFormat } from '../../formats';
import { parseFilmFormat } from '../../recognition/parseFilmFormat';
import type { CellResult } from '../importTypes';
import { listDateParts } from './dateParts';

/** Builds a pattern that matches exactly one of the whitespace-separated `keywords`. */
function buildKeywordPattern(keywords: string): RegExp {
  return new RegExp(`^(?:${keywords.split(/\s+/).join('|')})$`);
}

const UNKNOWN_VALUE = /^(?:[-–—?？/]*|n\/?a|none|null|unknown|unk|tbd|unbekannt|无|未知|不详)$/i;
/** The accounting number format shows an empty amount as "$ -" or "- €". */
const ACCOUNTING_DASH = /^(?:\p{Sc} *-|- *\p{Sc})$/u;

/** The spellings that a box does not print; `parseFilmFormat` knows the others. */
const PATTERN_BY_FORMAT: Record<FilmFormat, RegExp> = {
  '135': buildKeywordPattern('1?35(?:mm)? halfframe smallformat kb kleinbild(?:film)? 半格'),
  '120': buildKeywordPattern(
    '120(?:mm)? medium(?:format)? mf 645 6x(?:45|6|7|8|9) mittelformat rollfilm 中画幅',
  ),
  '110': buildKeywordPattern('110(?:mm)?'),
  instax: buildKeywordPattern('mini wide 拍立得'),
  sheet: buildKeywordPattern('sheets? large(?:format)? lf 11x14 13x18 großformat 大画幅'),
  other: buildKeywordPattern(
    `other 116 126 127 220 600 616 620 828 aps minox disc (?:8|16|65|70)mm polaroid
    (?:pack|integral)film 其他 宝丽来`,
  ),
};

const IN_STOCK_STAGE = buildKeywordPattern(
  `(?:inthe|in|on)?(?:stock|storage|inventory|fridge|freezer|shelf|hand) stocked stored coldstored
  frozen refrigerated new fresh expired sealed available ready(?:toshoot|toload)? toshoot
  (?:un|not)(?:used|exposed|shot|opened) notloaded
  neu unbelichtet auflager (?:im)?kuhlschrank eingefroren abgelaufen
  库存中? 在库 有货 全新 未(?:使用|用|拍摄?|开封|拆封?|装卷) 待(?:用|拍摄?) 冷藏 冷冻 冰箱 已?过期`,
);

const PAST_STOCK_STAGE = buildKeywordPattern(
  `loaded\\w* unloaded in(?:camera|use|progress) shooting shot exposed used(?:up)? finished done
  completed? (?:un)?developed\\w* developing processed processing scanned scanning printed archived
  (?:at|in|sentto|to)(?:the)?lab (?:to|awaiting|needs|in)dev(?:elop(?:ment|ing)?)?
  sold gifted givenaway lost gone outofstock
  eingelegt in(?:der)?kamera belichtet imlabor entwickelt gescannt verkauft
  已?装[卷机入] 已上卷 (?:拍摄|使用|冲洗|冲扫)中 已?[拍用]完 已(?:使用|用|拍摄?|曝光|完成|归档|售出?)
  [已待](?:冲洗?|冲扫|扫描) 已?送[洗冲]`,
);

const AFFIRMATIVE = /^(?:y|yes|ja|true|x|done|[✓✔✅☑√是])\ufe0f?$/;
const NEGATIVE = /^(?:n|no|nein|false|0|not yet|[☐否])$/;

/** Whether `text` is empty, or a marker such as "n/a". */
export function isUnknownValue(text: string): boolean {
  return UNKNOWN_VALUE.test(text) || ACCOUNTING_DASH.test(text);
}

export function isAffirmative(text: string): boolean {
  return AFFIRMATIVE.test(foldText(text));
}

export function isNegative(text: string): boolean {
  return NEGATIVE.test(foldText(text));
}

/** "Instant" is `instax` or `other`, depending on the stock, and gives null. */
export function parseFormatCell(text: string): CellResult<FilmFormat | null> {
  const formatText = text.replace(/[×*]/g, 'x').replace(/\.0+$/, '');
  const keyword = normalizeSearchText(formatText);
  if (keyword === 'instant') return { value: null };
  const value =
    FILM_FORMATS.find((format) => PATTERN_BY_FORMAT[format].test(keyword)) ??
    parseFilmFormat([formatText]);
  return value ? { value } : { cause: 'invalidFormat' };
}

/** Returns whether the stage in `text` is past in stock. */
export function parseStageCell(text: string): CellResult<boolean> {
  const keyword = normalizeSearchText(text);
  if (IN_STOCK_STAGE.test(keyword)) return { value: false };
  return PAST_STOCK_STAGE.test(keyword) ? { value: true } : { cause: 'invalidStage' };
}

/** Returns whether `text`, in a column such as "Loaded", says that the step happened. */
export function parseUsageCell(text: string, now: Date): CellResult<boolean> {
  if (isNegative(text)) return { value: false };
  const isUsed = isAffirmative(text) || listDateParts(text, now).length > 0;
  return isUsed ? { value: true } : parseStageCell(text);
}
