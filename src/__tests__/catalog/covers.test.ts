import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { drawFilmCover } from '../../../scripts/covers/drawFilmCover';
import { filmStocks } from '../../catalog/filmCatalog';
import { gearModels } from '../../catalog/gearCatalog';
import { coverImages } from '../../components/covers/coverImages.generated';

const COVER_DIRECTORY = path.resolve(__dirname, '../../../assets/covers');
const MAX_TOTAL_BYTES = 4_000_000;

const expectedAssets = [
  ...new Set([...filmStocks, ...gearModels].map((entry) => entry.coverAsset)),
].sort();

function readCover(coverAsset: string): Buffer {
  return readFileSync(path.join(COVER_DIRECTORY, coverAsset));
}

describe('bundled covers', () => {
  it('has exactly the files that catalog entries refer to', () => {
    const coverAssets = readdirSync(COVER_DIRECTORY, { recursive: true, encoding: 'utf8' })
      .filter((relativePath) => relativePath.endsWith('.webp'))
      .map((relativePath) => relativePath.replaceAll(path.sep, '/'));

    expect(coverAssets.sort()).toEqual(expectedAssets);
  });

  it('lists the cover of every catalog entry in the require map', () => {
    expect(Object.keys(coverImages).sort()).toEqual(expectedAssets);
  });

  it('has a different image for each film', () => {
    const hashes = filmStocks.map((stock) =>
      createHash('sha256').update(readCover(stock.coverAsset)).digest('hex'),
    );

    expect(new Set(hashes).size).toBe(filmStocks.length);
  });

  it('stays under 4 MB in total', () => {
    const totalBytes = expectedAssets.reduce((sum, asset) => sum + readCover(asset).length, 0);

    expect(totalBytes).toBeLessThan(MAX_TOTAL_BYTES);
  });
});

describe('drawFilmCover', () => {
  it('distinguishes every film by layout or color, not only by text', () => {
    const drawings = filmStocks.map((stock) => JSON.stringify(drawFilmCover(stock).shapes));

    expect(new Set(drawings).size).toBe(filmStocks.length);
  });

  it('names a stock that has no design', () => {
    const stock = { id: 'acme-pan-100', brand: 'Acme', iso: 100 };

    expect(() => drawFilmCover(stock)).toThrow('Stock "acme-pan-100" has no cover design');
  });
});
