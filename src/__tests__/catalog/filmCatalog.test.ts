import { z } from 'zod';

import { findDuplicates } from '../../../test/findDuplicates';
import { getFilmDescription } from '../../catalog/film/descriptions';
import { filmStocks, findFilmStock } from '../../catalog/filmCatalog';
import { FILM_PROCESSES, type FilmStock } from '../../catalog/types';
import { FILM_FORMATS } from '../../domain/formats';
import { FILM_KINDS } from '../../domain/stocks/filmKind';

const LANGUAGES = ['en', 'zh'] as const;

const textSchema = z.string().min(1);
const secondsSchema = z.number().positive();

const reciprocitySchema = z.strictObject({
  thresholdSeconds: secondsSchema.optional(),
  exponent: z.number().gt(1).optional(),
  timeCorrections: z
    .array(z.strictObject({ meteredSeconds: secondsSchema, correctedSeconds: secondsSchema }))
    .min(1)
    .optional(),
  apertureCorrections: z
    .array(z.strictObject({ meteredSeconds: secondsSchema, stops: z.number().positive() }))
    .min(1)
    .optional(),
  maxSeconds: secondsSchema.optional(),
});

const filmStockSchema: z.ZodType<FilmStock> = z.strictObject({
  id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)+$/),
  brand: textSchema,
  model: textSchema,
  iso: z.int().positive(),
  kind: z.enum(FILM_KINDS),
  process: z.enum(FILM_PROCESSES),
  formats: z.array(z.enum(FILM_FORMATS)).min(1),
  discontinued: z.boolean().nullable(),
  aliases: z.array(textSchema),
  brandAliases: z.array(textSchema),
  reciprocity: reciprocitySchema.nullable(),
  coverAsset: textSchema,
  description: z.strictObject({ en: textSchema, zh: textSchema }),
});

function getStillStocks(brand: string): FilmStock[] {
  return filmStocks.filter((stock) => stock.brand === brand && stock.kind !== 'cine');
}

function getStockIds(stocks: readonly FilmStock[]): string[] {
  return stocks.map((stock) => stock.id);
}

function countNonWhitespaceCharacters(text: string): number {
  return text.replace(/\s/g, '').length;
}

function countHanCharacters(text: string): number {
  return text.replace(/\P{Script=Han}/gu, '').length;
}

function splitSentences(text: string): string[] {
  return text.split(/[.?!](?:\s+|$)|[。？！]\s*/).filter((sentence) => sentence !== '');
}

describe('filmStocks', () => {
  it.each(filmStocks)('$id matches the schema', (stock) => {
    expect(filmStockSchema.safeParse(stock).error).toBeUndefined();
  });

  it('has 129 stocks', () => {
    expect(filmStocks).toHaveLength(129);
  });

  it('has 24 Kodak still stocks', () => {
    expect(getStillStocks('Kodak')).toHaveLength(24);
  });

  it('has 19 Fujifilm still stocks', () => {
    expect(getStillStocks('Fujifilm')).toHaveLength(19);
  });

  it('has 13 motion picture stocks', () => {
    expect(filmStocks.filter((stock) => stock.kind === 'cine')).toHaveLength(13);
  });

  it('has unique ids', () => {
    expect(findDuplicates(getStockIds(filmStocks))).toEqual([]);
  });
});

describe('film descriptions', () => {
  it.each(LANGUAGES)(
    'have at least 500 characters in %s for Kodak and Fujifilm stills',
    (language) => {
      const stillStocks = [...getStillStocks('Kodak'), ...getStillStocks('Fujifilm')];

      const invalidStocks = stillStocks.filter(
        (stock) => countNonWhitespaceCharacters(stock.description[language]) < 500,
      );

      expect(getStockIds(invalidStocks)).toEqual([]);
    },
  );

  it('have at least 300 characters in English', () => {
    const invalidStocks = filmStocks.filter(
      (stock) => countNonWhitespaceCharacters(stock.description.en) < 300,
    );

    expect(getStockIds(invalidStocks)).toEqual([]);
  });

  it('have at least 80 Han characters in Chinese', () => {
    const invalidStocks = filmStocks.filter(
      (stock) => countHanCharacters(stock.description.zh) < 80,
    );

    expect(getStockIds(invalidStocks)).toEqual([]);
  });

  it.each(LANGUAGES)('have 3 to 5 paragraphs in %s', (language) => {
    const invalidStocks = filmStocks.filter((stock) => {
      const paragraphCount = stock.description[language].split('\n\n').length;
      return paragraphCount < 3 || paragraphCount > 5;
    });

    expect(getStockIds(invalidStocks)).toEqual([]);
  });

  it.each(LANGUAGES)('share no sentence in %s', (language) => {
    const sentences = filmStocks.flatMap((stock) => splitSentences(stock.description[language]));

    expect(findDuplicates(sentences)).toEqual([]);
  });

  it.each([
    { language: 'en', remjetTerm: 'remjet' },
    { language: 'zh', remjetTerm: '碳' },
  ] as const)('mention remjet in $language for every ECN-2 stock', ({ language, remjetTerm }) => {
    const invalidStocks = filmStocks.filter(
      (stock) => stock.process === 'ECN-2' && !stock.description[language].includes(remjetTerm),
    );

    expect(getStockIds(invalidStocks)).toEqual([]);
  });
});

describe('getFilmDescription', () => {
  it('throws for an unknown stock id', () => {
    expect(() => getFilmDescription('unknown-stock')).toThrow('"unknown-stock"');
  });
});

describe('findFilmStock', () => {
  it('returns the stock with the given id', () => {
    expect(findFilmStock('kodak-portra-400')).toMatchObject({
      brand: 'Kodak',
      model: 'Portra 400',
    });
  });

  it('returns undefined for an unknown id', () => {
    expect(findFilmStock('unknown-stock')).toBeUndefined();
  });

  it('includes the aliases of the brand', () => {
    expect(findFilmStock('fujifilm-velvia-50')?.brandAliases).toContain('富士');
  });
});
