import { getMatchSpan, type TextSpan } from './textSpan';

export interface DateLabel extends TextSpan {
  kind: 'expiry' | 'production';
}

const EXPOSURE_COUNT = '(?:12|20|24|27|36)';

const EXPIRY_LABELS = [
  // "36 EXP" and "EXP 36" are exposure counts.
  `(?<!(?<![\\d/.])${EXPOSURE_COUNT}\\s?)\\bexp(?![a-z]|\\.? ?${EXPOSURE_COUNT}(?![-/.\\d]))`,
  '\\b(?:expir[a-z]*|before|(?:use|develop|process|best)\\sby|until)',
  '\\b(?:avant|peremption|bis|mhd|antes|caducidad|vencimiento|validade)\\b',
  '\\b(?:prima del|entro|scad(?:enza)?|ontwikkelen voor|przed|(?:zpracovat|vyvolejte) do)\\b',
  '(?<![а-я])до(?![а-я])|годен',
  '有效期|有効期|使用期限|失效|保质期|保存期|到期|유효',
];

const PRODUCTION_LABELS = [
  // "Manufactured by" and "defective in manufacture" introduce no date.
  '\\b(?:mfg|mfd|dom|prod|production|manufacturing)(?![a-z]|\\.? (?:by|for|in)\\b)',
  '\\b(?:manufactured|produced|packed|spooled|rolled|loaded|coated|printed)\\b(?! (?:by|for|in|and|from) \\D)',
  '\\b(?:manufactur|produc|spool|respool|pack|roll|load|coat)[a-z]*\\sdate',
  '\\bdate of\\s(?:manufactur|spool|pack)[a-z]*',
  '\\bmade(?: on| in)?(?=:? (?:[a-z]{3} )?\\d)',
  '\\b(?:date|fecha|data) d[ei] (?:fabb?rica|produ)[a-z]*|\\bfabrique le\\b',
  '\\b(?:herstell|produktions)[a-z]*datum',
  'дата (?:выпуска|изготовления)',
  '(?:生产|生產|製造|制造|出厂|分装|包装)(?:日|年|时间)|제조일',
];

const LABEL = new RegExp(`(${EXPIRY_LABELS.join('|')})|${PRODUCTION_LABELS.join('|')}`, 'g');

/** Introduces a standard, a revision, a batch or a copyright: "Q/GF 07-2025", "Rev. 03/2019". */
const REFERENCE_PREFIX =
  /(?:©|\(c\)|copyright|\b(?:q|gb|hg) ?\/ ?[a-z]+|\b(?:rev|ver|lot|batch|bn|cat|tel)(?:\.? no)?|标准号?|批号|乳剂号)[.:# ]*$/;

/** Finds the expiry and production labels of the folded `text`, in order. */
export function findDateLabels(text: string): DateLabel[] {
  return Array.from(text.matchAll(LABEL), (match) => ({
    ...getMatchSpan(match),
    kind: match[1] ? 'expiry' : 'production',
  }));
}

/** Whether the text directly before `span` marks it as a reference number instead of a date. */
export function isReferenceNumber(text: string, span: TextSpan): boolean {
  return REFERENCE_PREFIX.test(text.slice(text.lastIndexOf('\n', span.start) + 1, span.start));
}
