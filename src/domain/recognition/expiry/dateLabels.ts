import { ENGLISH_ABBREVIATIONS } from './monthNames';
import { getLinePrefix, getMatchSpan, type TextSpan } from './textSpan';

export interface DateLabel extends TextSpan {
  kind: 'expiry' | 'production';
}

const EXPOSURE_COUNT = '(?<![\\d/.])(?:8|10|12|16|20|24|27|36)';
const NOT_AFTER_EXPOSURE_COUNT = `(?<!${EXPOSURE_COUNT} ?)(?!(?<=${EXPOSURE_COUNT}\\n)exp\\W?\\n)`;
const NOT_BEFORE_EXPOSURE_COUNT = `(?!\\.? ${EXPOSURE_COUNT}(?![-/.\\d]| \\d{4}))`;
const DATE_START = `(?:(?:${ENGLISH_ABBREVIATIONS.join('|')})[a-z]*\\.? ?)?\\d`;
const BEFORE_DATE = `(?=\\.?(?: on| in)?:?\\s?(?:date|${DATE_START}))`;

const EXPIRY_LABELS = [
  // "36 EXP" and "EXP 36" are exposure counts.
  `${NOT_AFTER_EXPOSURE_COUNT}\\bexp(?![a-z])${NOT_BEFORE_EXPOSURE_COUNT}`,
  // "Exp. date" with one misread letter.
  '\\b(?:\\w?xp|e\\wp|ex\\w)[.,]? ?date',
  '\\b(?:expir[a-z]*|before(?! use| [a-z]+ing)(?:\\sdate)?|(?:use|develop|process|best)\\sby|until)',
  '\\b(?:avant|peremption|bis|mhd|antes(?! pos)|caducidad|vencimiento|validade)\\b',
  '\\b(?:prima del|entro|scad(?:enza)?|ontwik\\w+ voor|przed|(?:[sz]pracovat|vyvolejte) do)\\b',
  '(?<![а-я])до(?![а-я])|годен',
  '有效期|有効期|使用期限|失效|保质期|保存期|到期|유효',
];

const PRODUCTION_LABELS = [
  // "Manufactured by" and "defective in manufacture" introduce no date.
  '\\bmf[gd](?![a-z]|\\.? (?:by|for|in|co)\\b)',
  `\\b(?:manufactur(?:ed|ing)|prod(?:uced|uction)?|(?:re)?spool(?:ed|ing))${BEFORE_DATE}`,
  `\\b(?:made|packed|packaged|rolled|loaded|coated|printed|dom)(?=(?: on| in)?:? ${DATE_START})`,
  '\\b(?:manufactur|spool|respool|pack|roll|load|coat)[a-z]*(?:\\sdate| on\\b|:)',
  '\\bdate of\\s(?!ex)[a-z]+',
  '\\b(?:date|fecha|data) d[ei] (?:fabb?rica|produ)[a-z]*|\\bfabrique le\\b',
  '\\b(?:herstell|produktions)[a-z]*datum',
  'дата (?:выпуска|изготовления)',
  '(?:生产|生產|製造|制造|出厂|分装|包装)(?:日|年|时间)|제조일',
];

const LABEL = new RegExp(`(${EXPIRY_LABELS.join('|')})|${PRODUCTION_LABELS.join('|')}`, 'g');

/** These introduce a copyright, a standard or another code: "Q/GF 07-2025", "Rev. 03/2019". */
const REFERENCE_LABELS = [
  '©(?: (?!exp)[a-z]+,?)?|\\(c\\)|copyright',
  '\\b(?:q|gb|hg) ?/ ?[a-z]+|标准号?',
  '\\b(?:rev|ver|lot|batch|bn|cat|tel|em|emul|emulsion)(?:\\.? ?n[or])?|批号|乳剂号|乳剤番号',
];

const REFERENCE_PREFIX = new RegExp(`(?:${REFERENCE_LABELS.join('|')})[.:# ]*$`);
const DATE_WORD_PREFIX = /(?:date|日期)[.:; ]*$/;

/** Finds the expiry and production labels of the folded `text`, in order. */
export function findDateLabels(text: string): DateLabel[] {
  return Array.from(text.matchAll(LABEL), (match) => ({
    ...getMatchSpan(match),
    kind: match[1] ? 'expiry' : 'production',
  }));
}

/** Whether the text directly before `span` marks it as a reference number instead of a date. */
export function isReferenceNumber(text: string, span: TextSpan): boolean {
  return REFERENCE_PREFIX.test(getLinePrefix(text, span));
}

export function followsDateWord(text: string, span: TextSpan): boolean {
  return DATE_WORD_PREFIX.test(getLinePrefix(text, span));
}
