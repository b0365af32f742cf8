import type { Roll } from './roll';

export interface StockSummary {
  rollCount: number;
  sheetCount: number;
  valueCents: number;
}

/** Counts the in-stock film, sheets apart from rolls. An unknown price adds 0 to the value. */
export function summarizeStock(rolls: readonly Roll[]): StockSummary {
  const summary = { rollCount: 0, sheetCount: 0, valueCents: 0 };
  for (const roll of rolls) {
    if (roll.stage !== 'in_stock') continue;
    if (roll.format === 'sheet') summary.sheetCount += 1;
    else summary.rollCount += 1;
    summary.valueCents += roll.unitPriceCents ?? 0;
  }
  return summary;
}
