const PLAIN_AMOUNT = /^(\d*)(?:[.,](\d{0,2}))?$/;
// Grouping is accepted only with decimals or two groups: "1,234" alone could be three decimals.
const GROUPED_AMOUNT = /^(\d{1,3}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{1,2}))?$/;
const THREE_DECIMALS = /^\d+[.,]\d{3}$/;

function convertToCents(units: string, decimals = ''): number {
  return Number(units.replace(/\D/g, '')) * 100 + Number(decimals.padEnd(2, '0'));
}

/** Parses a non-negative amount with at most two decimals. Returns null when `text` is not one. */
export function parseCents(text: string): number | null {
  const amount = text.normalize('NFKC').replace('。', '.').trim();
  if (!/\d/.test(amount) || THREE_DECIMALS.test(amount)) return null;

  const plainMatch = PLAIN_AMOUNT.exec(amount);
  if (plainMatch) return convertToCents(plainMatch[1] ?? '', plainMatch[2]);

  const groupedMatch = GROUPED_AMOUNT.exec(amount);
  return groupedMatch ? convertToCents(groupedMatch[1] ?? '', groupedMatch[3]) : null;
}

/** Formats non-negative `cents` without symbol or grouping: "15.50", "80", or "" for null. */
export function formatAmount(cents: number | null): string {
  if (cents === null) return '';
  const units = Math.floor(cents / 100);
  const remainder = cents % 100;
  return remainder === 0 ? String(units) : `${units}.${String(remainder).padStart(2, '0')}`;
}

/** Formats `cents` for display: "$1,234.50", "CHF 80", "−$5", or "—" for an unknown amount. */
export function formatMoney(cents: number | null, currency: string): string {
  if (cents === null) return '—';
  const sign = cents < 0 ? '−' : '';
  const separator = /\p{L}$/u.test(currency) ? '\u00a0' : '';
  const amount = formatAmount(Math.abs(cents)).replace(/\B(?=(\d{3})+(?!\d))/g, ',');
  return `${sign}${currency}${separator}${amount}`;
}
