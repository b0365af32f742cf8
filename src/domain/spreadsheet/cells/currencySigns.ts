import { foldText } from '../../../utils/text';

/** Each entry lists the folded signs of one currency. */
const SIGNS_BY_CURRENCY = [
  '$ us$ usd dollar dollars 美元',
  '¥ cn¥ cny rmb yuan 元 块 人民币',
  '€ eur euro euros 欧元',
  '£ gbp 英镑',
  'jp¥ jpy yen 円 日元',
  'hk$ hkd 港币 港元',
  'nt$ twd 台币',
  'ca$ c$ cad',
  'a$ au$ aud',
  'nz$ nzd',
  's$ sgd',
  'r$ brl',
  '₩ krw 韩元',
  '₹ inr rs',
  '₽ rub',
  '฿ thb',
  'chf fr',
  'zł pln',
  'kc czk',
  'kr sek',
  'kr nok',
  'kr dkk',
].map((signs) => signs.split(' '));

const KNOWN_SIGNS = new Set(SIGNS_BY_CURRENCY.flat());

export function normalizeCurrencySign(text: string): string {
  return foldText(text).replace(/[\s.]/g, '');
}

export function isCurrencySign(sign: string): boolean {
  return KNOWN_SIGNS.has(sign) || /^[a-z]{0,3}\p{Sc}$/u.test(sign);
}

/** Returns the first word of `text` that is a currency sign, normalized. */
export function findCurrencySign(text: string): string | null {
  const words = foldText(text).match(/[\p{L}\p{Sc}]+/gu);
  return words?.find(isCurrencySign) ?? /\p{Sc}/u.exec(foldText(text))?.[0] ?? null;
}

/** Compares normalized signs. A bare "$" also denotes a `currency` such as "hk$". */
export function denotesCurrency(sign: string, currency: string): boolean {
  const currencySigns = SIGNS_BY_CURRENCY.filter((signs) => signs.includes(currency)).flat();
  return [currency, ...currencySigns].some(
    (other) => other === sign || (/^\p{Sc}$/u.test(sign) && other.endsWith(sign)),
  );
}
