const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const SEPARATORS = /[^\p{L}\p{N}]+/gu;

/** Folds case, full-width forms and Latin accents. Keeps spacing and punctuation. */
export function foldText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_ACCENTS, '').normalize('NFC').toLowerCase();
}

/** Folds `text` and removes spacing and punctuation: "Tri-X 400" becomes "trix400". */
export function normalizeSearchText(text: string): string {
  return foldText(text).replace(SEPARATORS, '');
}

/** Folds `text` and splits it at spacing and punctuation. */
export function splitWords(text: string): string[] {
  return foldText(text).split(SEPARATORS).filter(Boolean);
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinFacts(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Prefixes `name` with `brand`, unless it starts with it already ("Rolleiflex 2.8F"). */
export function joinBrandAndName(brand: string, name: string): string {
  return name.toLowerCase().startsWith(brand.toLowerCase()) ? name : `${brand} ${name}`;
}

// On Hermes, `localeCompare` creates a collator on each call.
const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Compares for display order, ignoring case and ordering embedded numbers by value. */
export function compareText(left: string, right: string): number {
  return collator.compare(left, right);
}
