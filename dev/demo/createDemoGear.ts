import { subDays } from 'date-fns/subDays';

import { findGearModel } from '../../src/catalog/gearCatalog';
import type { Gear } from '../../src/domain/gear/gear';
import { getCalendarDate } from '../../src/utils/dates';
import { buildGear } from '../../test/builders';

/** Each item's id is its catalog model's id. */
export function createDemoGear(now: Date, channels: { online: string; shop: string }): Gear[] {
  const getPastDate = (dayCount: number): string => getCalendarDate(subDays(now, dayCount));

  function createItem(
    modelId: string,
    price: number,
    ageDays: number,
    overrides: Partial<Gear> = {},
  ): Gear {
    const model = findGearModel(modelId);
    if (!model) throw new Error(`The gear catalog has no model ${modelId}`);
    const { type, brand, name, format, mount } = model;
    return buildGear({
      id: modelId,
      modelId,
      type,
      brand,
      name,
      format,
      mount,
      purchasePriceCents: price * 100,
      purchasedAt: getPastDate(ageDays),
      channel: channels.online,
      ...overrides,
    });
  }

  return [
    createItem('nikon-fm2', 320, 60, { serialNumber: 'N8504417' }),
    createItem('leica-m6', 2450, 520, { channel: channels.shop }),
    createItem('mamiya-rb67', 480, 215),
    createItem('olympus-om-1', 140, 1500),
    createItem('olympus-pen-ft', 210, 300),
    createItem('rollei-rolleiflex-2-8f', 2000, 900, {
      status: 'sold',
      salePriceCents: 150_000,
      soldAt: getPastDate(120),
    }),
    createItem('nikon-ai-s-50mm-f1-4', 165, 150),
    createItem('leica-summicron-m-35mm-f2', 1480, 520, { channel: channels.shop }),
    buildGear({
      type: 'accessory',
      brand: 'Benro',
      name: 'Slim tripod',
      purchasePriceCents: 9_500,
      purchasedAt: getPastDate(100),
    }),
  ];
}
