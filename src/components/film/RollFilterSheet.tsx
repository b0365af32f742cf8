import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FILM_FORMATS } from '../../domain/formats';
import { FILM_TYPES } from '../../domain/stocks/filmType';
import type { RollFilterState } from '../../hooks/film/useRollFilters';
import { toggleItem } from '../../utils/collections';
import { AppButton } from '../common/AppButton';
import { BottomSheet } from '../common/BottomSheet';
import { ChoiceChips } from '../common/ChoiceChips';
import { Columns } from '../common/Columns';
import { Field } from '../forms/Field';

export function RollFilterSheet({
  filters,
  updateFilters,
  onDismiss,
}: RollFilterState & { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={t('film.list.filter')}
      onDismiss={onDismiss}
      footer={
        <Columns>
          <AppButton
            variant="outlined"
            label={t('common.clear')}
            onPress={() => updateFilters({ formats: [], types: [] })}
          />
          <AppButton label={t('common.done')} onPress={onDismiss} />
        </Columns>
      }
    >
      <Field label={t('film.fields.format')}>
        <ChoiceChips
          options={FILM_FORMATS.map((value) => ({ value, label: t(`filmFormats.${value}`) }))}
          selectedValues={filters.formats}
          onPress={(format) => updateFilters({ formats: toggleItem(filters.formats, format) })}
        />
      </Field>
      <Field label={t('film.fields.type')}>
        <ChoiceChips
          options={FILM_TYPES.map((value) => ({ value, label: t(`filmKinds.${value}`) }))}
          selectedValues={filters.types}
          onPress={(type) => updateFilters({ types: toggleItem(filters.types, type) })}
        />
      </Field>
    </BottomSheet>
  );
}
