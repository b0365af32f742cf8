import { searchGearModels } from '../../../domain/gear/modelSearch';

describe('searchGearModels', () => {
  it.each(['fm2', 'Nikon FM-2', 'nikonfm2', '尼康FM2', 'fm2n'])(
    'finds the FM2 by "%s"',
    (query) => {
      const [model] = searchGearModels({ query, type: 'camera', isTypeFixed: false });

      expect(model?.id).toBe('nikon-fm2');
    },
  );

  it('lists only the given type without a query', () => {
    const models = searchGearModels({ query: '', type: 'lens', isTypeFixed: false });

    expect(new Set(models.map((model) => model.type))).toEqual(new Set(['lens']));
  });

  it('finds a model of another type', () => {
    const [model] = searchGearModels({ query: 'summicron', type: 'camera', isTypeFixed: false });

    expect(model?.type).toBe('lens');
  });

  it('finds no model of another type when the type is fixed', () => {
    expect(searchGearModels({ query: 'summicron', type: 'camera', isTypeFixed: true })).toEqual([]);
  });
});
