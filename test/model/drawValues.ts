import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { subDays } from 'date-fns/subDays';

import { FILM_FORMATS } from '../../src/domain/formats';
import type { Gear } from '../../src/domain/gear/gear';
import { MAX_NAME_LENGTH, MAX_PRICE_CENTS } from '../../src/domain/limits';
import type { RollStage } from '../../src/domain/rolls/roll';
import type { RollPurchase } from '../../src/domain/rolls/rollForms';
import { getCalendarDate } from '../../src/utils/dates';
import type { CommandContext } from './Command';

export const CATALOG_STOCK_IDS = ['kodak-portra-400', 'kodak-gold-200'];
export const PRICES = [null, 0, 1, 1250, 32_000, MAX_PRICE_CENTS];
export const NAMES = ['FM2', '007', '海鸥 4B', 'x'.repeat(MAX_NAME_LENGTH)];
export const NOTES = ['', 'Fridge', '冷藏 🎞️', `Dad's "bag",\nleft pocket`, '1.50'];

export function drawChance({ random }: Pick<CommandContext, 'random'>, percent: number): boolean {
  return random.drawInteger(1, 100) <= percent;
}

/** Usually returns a suitable id; otherwise any id or a missing one, as a stale screen would. */
export function drawId<Item extends { id: string }>(
  context: CommandContext,
  items: Item[],
  isSuitable: (item: Item) => boolean = () => true,
): string {
  const suitableItems = items.filter(isSuitable);
  return suitableItems.length > 0 && drawChance(context, 90)
    ? context.random.drawItem(suitableItems).id
    : context.random.drawItem([...items.map(({ id }) => id), 'missing']);
}

export function drawRollId(context: CommandContext, stage?: RollStage): string {
  return drawId(context, context.records.rolls, (roll) => !stage || roll.stage === stage);
}

export function drawRollIds(context: CommandContext, stage?: RollStage): string[] {
  const length = context.random.drawInteger(1, 2);
  return [...new Set(Array.from({ length }, () => drawRollId(context, stage)))];
}

export function drawGearId(context: CommandContext, type?: Gear['type']): string {
  return drawId(context, context.records.gear, (gear) => !type || gear.type === type);
}

export function drawLensId(context: CommandContext): string | null {
  const hasLens = context.records.gear.some(({ type }) => type === 'lens');
  return hasLens && drawChance(context, 70) ? drawGearId(context, 'lens') : null;
}

/** Includes tomorrow, which every step must refuse. */
export function drawStepDate({ random, nowInstant }: CommandContext): string {
  return getCalendarDate(subDays(nowInstant, random.drawItem([0, 0, 0, 0, 0, 1, 5, -1])));
}

export function drawPurchase({ random, records, nowInstant, today }: CommandContext): RollPurchase {
  const expiry = getCalendarDate(endOfMonth(addMonths(nowInstant, random.drawInteger(-1, 3))));
  return {
    stockId: random.drawItem([...CATALOG_STOCK_IDS, ...records.customStocks.map(({ id }) => id)]),
    quantity: random.drawInteger(1, 3),
    format: random.drawItem(FILM_FORMATS),
    unitPriceCents: random.drawItem(PRICES),
    purchasedAt: random.drawItem([null, '2026-06-01', today]),
    expiry: random.drawItem([null, expiry, expiry, expiry]),
    note: random.drawItem(NOTES),
  };
}
