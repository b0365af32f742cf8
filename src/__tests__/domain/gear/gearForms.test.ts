import {
  BLANK_GEAR_FIELDS,
  createSaleFormSchema,
  gearFormSchema,
  getGearFormValues,
  type GearFields,
  type GearFormValues,
} from '../../../domain/gear/gearForms';

const SALE_DATE_ISSUE = { path: ['soldAt'], message: 'gear.sale.beforePurchase' };

function parseForm(
  overrides: Partial<GearFormValues>,
): ReturnType<typeof gearFormSchema.safeParse> {
  return gearFormSchema.safeParse({
    ...getGearFormValues(BLANK_GEAR_FIELDS),
    name: 'FM2',
    ...overrides,
  });
}

describe('gearFormSchema', () => {
  it('needs only a name', () => {
    expect(parseForm({}).data).toEqual({ ...BLANK_GEAR_FIELDS, name: 'FM2' });
  });

  it('rejects a blank name', () => {
    expect(parseForm({ name: '  ' }).error?.issues).toMatchObject([{ path: ['name'] }]);
  });

  it('keeps a price of 0 apart from an unknown price', () => {
    expect(parseForm({ purchasePriceCents: '0' }).data?.purchasePriceCents).toBe(0);
  });

  it('drops the format of a lens', () => {
    expect(parseForm({ type: 'lens', format: '135' }).data?.format).toBeNull();
  });

  it('drops the sale of an owned item', () => {
    const result = parseForm({
      purchasedAt: '2026-03-01',
      salePriceCents: '10',
      soldAt: '2026-02-28',
    });

    expect(result.data).toMatchObject({ salePriceCents: null, soldAt: null });
  });

  it('rejects a sale before the purchase', () => {
    const result = parseForm({ status: 'sold', purchasedAt: '2026-03-01', soldAt: '2026-02-28' });

    expect(result.error?.issues).toMatchObject([SALE_DATE_ISSUE]);
  });

  it('returns the fields of an unchanged form as they were', () => {
    const fields: GearFields = {
      ...BLANK_GEAR_FIELDS,
      name: 'FM2',
      mount: 'Nikon F',
      purchasePriceCents: 32_005,
      status: 'sold',
      salePriceCents: 0,
    };

    expect(gearFormSchema.parse(getGearFormValues(fields))).toEqual(fields);
  });
});

describe('createSaleFormSchema', () => {
  const values = { salePriceCents: '15', soldAt: '2026-03-01' };

  it('rejects a sale before the purchase', () => {
    const result = createSaleFormSchema('2026-03-02').safeParse(values);

    expect(result.error?.issues).toMatchObject([SALE_DATE_ISSUE]);
  });

  it('accepts a sale on the day of the purchase', () => {
    expect(createSaleFormSchema('2026-03-01').safeParse(values).success).toBe(true);
  });

  it('accepts any date when the purchase is undated', () => {
    expect(createSaleFormSchema(null).safeParse(values).success).toBe(true);
  });
});
