import { parseCents } from '../../../utils/money';
import { foldText } from '../../../utils/text';
import { MAX_ISO, MAX_PRICE_CENTS, MAX_ROLL_COUNT } from '../../limits';
import type { CellErrorCause, CellResult } from '../importTypes';
import { denotesCurrency, isCurrencySign, normalizeCurrencySign } from './currencySigns';

/** Null when the file does not settle it. */
export type DecimalMark = '.' | ',' | null;

const GROUP_OR_THREE_DECIMALS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const COMPUTED_AMOUNT = /^\d+[.,]\d{4,}$|^\d(?:[.,]\d+)?e[+-]?\d\d?$/;
const PRICE_PARTS = /^(\D*?)([.,]\d+|\d(?:[\d.,' e+]*\d)?)(\D*)$/;
const PRICE_SUFFIX = /(?:each|ea\.?|(?:\/|per|a) ?(?:roll|sheet|ea)|[/每一][卷张])$/;
/** The dash of "20,- €". */
const ZERO_DECIMALS = /(?<=\d)[.,][-–]+(?!\d)/;
const FREE_OF_CHARGE = /^(?:free|gift|免费|赠送|赠品)$/;
const QUANTITY_UNIT = /^[x×]|(?:[x×卷张个]|rolls?|sheets?|pcs?|stk|stuck|rollen?)\.?$/g;
const ISO_LABEL = /iso|asa|\/ ?\d\d ?°?$|[dt度]$/g;
const ISO_RANGE = /^\d+ ?[-–~] ?\d+$/;

/** Returns the mark before the final one or two digits of `priceText`. */
export function findDecimalMark(priceText: string): DecimalMark {
  const mark = /\d([.,])\d\d?(?![\d.,])/.exec(foldText(priceText))?.[1];
  return mark === '.' || mark === ',' ? mark : null;
}

/** Parses the folded `text` to hundredths. "1.234" needs `decimalMark` to be a comma. */
function parseHundredths(
  text: string,
  decimalMark: DecimalMark,
  invalidCause: CellErrorCause,
): CellResult<number> {
  const separator = GROUP_OR_THREE_DECIMALS.exec(text)?.[1];
  if (separator) {
    const isGrouped = decimalMark !== null && separator !== decimalMark;
    return isGrouped
      ? { value: Number(text.replace(separator, '')) * 100 }
      : { cause: 'ambiguousNumber' };
  }
  if (COMPUTED_AMOUNT.test(text)) {
    const amount = Number(text.replace(',', '.'));
    const value = Math.round(amount * 100);
    return value / 100 === amount ? { value } : { value, assumption: 'roundedPrice' };
  }
  const value = parseCents(text);
  return value === null ? { cause: invalidCause } : { value };
}

export function parseQuantityCell(text: string, decimalMark: DecimalMark): CellResult<number> {
  const numberText = foldText(text).replace(QUANTITY_UNIT, '').trim();
  const result = parseHundredths(numberText, decimalMark, 'invalidQuantity');
  if ('cause' in result) return result;
  const value = result.value / 100;
  return Number.isInteger(value) && value <= MAX_ROLL_COUNT
    ? { value }
    : { cause: 'invalidQuantity' };
}

/** A range such as "100-400" has no single speed, and gives null. */
export function parseIsoCell(text: string): CellResult<number | null> {
  const numberText = foldText(text).replace(ISO_LABEL, '').trim();
  if (ISO_RANGE.test(numberText)) return { value: null };
  const value = (parseCents(numberText.replace(/[.,](?=[1-9]00$)/, '')) ?? 0) / 100;
  return Number.isInteger(value) && value >= 1 && value <= MAX_ISO
    ? { value }
    : { cause: 'invalidIso' };
}

interface PriceContext {
  decimalMark: DecimalMark;
  /** The normalized sign that prices must have; null accepts any. */
  currency: string | null;
  /** The normalized sign in the row's currency column or in the price header. */
  declaredSign: string | null;
}

export function parsePriceCell(text: string, context: PriceContext): CellResult<number> {
  const { decimalMark, currency, declaredSign } = context;
  const priceText = foldText(text)
    .replace(FREE_OF_CHARGE, '0')
    .replace(PRICE_SUFFIX, '')
    .replace(ZERO_DECIMALS, '')
    .replace(/’/g, "'")
    // The point of an abbreviation, as in "Fr.12", is not a decimal mark.
    .replace(/(?<=\p{L})\./gu, ' ');
  const [, prefix = '', amountText = '', suffix = ''] = PRICE_PARTS.exec(priceText) ?? [];

  const signs = [prefix, suffix].map(normalizeCurrencySign).filter(Boolean);
  if (!signs.every((sign) => sign === currency || isCurrencySign(sign))) {
    return { cause: 'invalidPrice' };
  }
  const result = parseHundredths(amountText, decimalMark, 'invalidPrice');
  if ('cause' in result) return result;
  if (result.value > MAX_PRICE_CENTS) return { cause: 'invalidPrice' };

  const hasOtherCurrency = [...signs, declaredSign].some(
    (sign) => sign && currency && !denotesCurrency(sign, currency),
  );
  return hasOtherCurrency ? { cause: 'otherCurrency' } : result;
}
