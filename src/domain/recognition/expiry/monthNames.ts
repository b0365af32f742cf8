import { countDifferences } from '../misreads';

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

const ENGLISH_ABBREVIATIONS = NAMES_BY_MONTH.map(([abbreviation = '']) => abbreviation);

/** Returns the month (1 to 12) of the folded `name`. */
export function parseMonthName(name: string): number | null {
  const index = NAMES_BY_MONTH.findIndex((names) => names.includes(name));
  return index === -1 ? null : index + 1;
}

/** Returns the month of an abbreviation with one incorrect character, unless two months fit. */
export function parseMisreadMonthName(name: string): number | null {
  const [match, otherMatch] = ENGLISH_ABBREVIATIONS.filter(
    (abbreviation) => countDifferences(abbreviation, name) === 1,
  );
  return match && !otherMatch ? parseMonthName(match) : null;
}
