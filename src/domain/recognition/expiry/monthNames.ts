import { countDifferences, replaceLookalikes } from '../misreads';

/** Folded month names in English, German, French, Spanish, Italian, Portuguese and Dutch. */
const NAMES_BY_MONTH = [
  'jan january januar janv janvier ene enero gennaio janeiro',
  'feb february februar febr fev fevr fevrier febrero febbraio fevereiro',
  'mar march marz maerz mrz mars marzo marco mrt',
  'apr april apl avr avril abr abril aprile',
  'may mai mayo mag maggio maio mei',
  'jun june jne juni juin junio giu giugno junho',
  'jul july jly juli juil juillet julio lug luglio julho',
  'aug august aout ago agosto',
  'sep sept september septembre septiembre settembre setembro',
  'oct october okt oktober octobre octubre ott ottobre outubro',
  'nov november novembre noviembre novembro',
  'dec december dez dezember decembre dic diciembre dicembre dezembro',
].map((names) => names.split(' '));

const ROMAN_MONTHS = 'i ii iii iv v vi vii viii ix x xi xii'.split(' ');

export const ENGLISH_ABBREVIATIONS = NAMES_BY_MONTH.map(([abbreviation = '']) => abbreviation);

/** Returns the month (1 to 12) of the folded `name`. */
export function parseMonthName(name: string): number | null {
  const index = NAMES_BY_MONTH.findIndex((names) => names.includes(name));
  return index === -1 ? null : index + 1;
}

export function parseRomanMonth(numeral: string): number | null {
  return ROMAN_MONTHS.includes(numeral) ? ROMAN_MONTHS.indexOf(numeral) + 1 : null;
}

/** Returns the month of an abbreviation with one incorrect character, unless two months fit. */
export function parseMisreadMonthName(name: string): number | null {
  const matches = ENGLISH_ABBREVIATIONS.filter(
    (abbreviation) => countDifferences(abbreviation, name) === 1,
  );
  // "JUI" differs from JUN and from JUL in one letter, but resembles only JUL.
  const match =
    matches.length === 1
      ? matches[0]
      : matches.find((abbreviation) => replaceLookalikes(abbreviation) === replaceLookalikes(name));
  return match ? parseMonthName(match) : null;
}
