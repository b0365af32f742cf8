import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar } from '../../components/common/AppBar';
import { CardList } from '../../components/common/CardList';
import { ChoiceChips } from '../../components/common/ChoiceChips';
import { EmptyState } from '../../components/common/EmptyState';
import { ItemCard } from '../../components/common/ItemCard';
import { ListToolbar } from '../../components/common/ListToolbar';
import { Screen } from '../../components/common/Screen';
import { GearCover } from '../../components/covers/GearCover';
import { getGearName } from '../../domain/gear/gear';
import { searchGearModels } from '../../domain/gear/modelSearch';
import { formatGearFacts } from '../../i18n/gearText';
import type { ModelChoice } from '../../navigation/routes/gearRoutes';
import type { StackScreenProps } from '../../navigation/types';
import { groupBy } from '../../utils/collections';

export function GearModelPickerScreen({
  navigation,
  route,
}: StackScreenProps<'GearModelPicker'>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [selectedBrand, setSelectedBrand] = useState<string | null>(null);

  const matches = searchGearModels({ ...route.params, query });
  const matchesByBrand = groupBy(matches, (model) => model.brand);
  const brandOptions = [...matchesByBrand.keys()].map((brand) => ({ value: brand, label: brand }));
  const models = selectedBrand === null ? matches : (matchesByBrand.get(selectedBrand) ?? []);

  function changeQuery(text: string): void {
    setQuery(text);
    setSelectedBrand(null);
  }

  function returnChoice(modelChoice: ModelChoice): void {
    navigation.popTo('GearForm', { modelChoice }, { merge: true });
  }

  return (
    <Screen header={<AppBar leading="close" title={t('gear.modelPicker.title')} />}>
      <ListToolbar
        placeholder={t('gear.modelPicker.search')}
        query={query}
        onQueryChange={changeQuery}
      >
        {brandOptions.length > 1 && (
          <ChoiceChips<string | null>
            layout="scroll"
            options={[{ value: null, label: t('common.all') }, ...brandOptions]}
            selectedValues={[selectedBrand]}
            onPress={setSelectedBrand}
          />
        )}
      </ListToolbar>
      {models.length === 0 ? (
        <EmptyState
          illustration="search"
          title={t('gear.modelPicker.noResultsTitle')}
          message={t('gear.modelPicker.noResultsMessage')}
          action={{
            label: t('gear.modelPicker.enterByHand'),
            onPress: () => returnChoice({ customName: query.trim() }),
          }}
        />
      ) : (
        <CardList
          filterKey={`${selectedBrand} ${query}`}
          items={models}
          getKey={(model) => model.id}
          renderItem={(model) => (
            <ItemCard
              cover={<GearCover gear={{ ...model, modelId: model.id }} size={52} />}
              title={getGearName(model)}
              subtitle={formatGearFacts(t, model)}
              onPress={() => returnChoice({ modelId: model.id })}
            />
          )}
        />
      )}
    </Screen>
  );
}
