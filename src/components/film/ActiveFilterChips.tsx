import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RollFilters } from '../../domain/rolls/filterRollGroups';
import type { RollFilterState } from '../../hooks/film/useRollFilters';
import { toggleItem } from '../../utils/collections';
import { ChoiceChips } from '../common/ChoiceChips';
import type { Option } from '../common/Option';

/** One chip per active filter. A chip's value is the change that removes its filter. */
export function ActiveFilterChips({ filters, updateFilters }: RollFilterState): ReactNode {
  const { t } = useTranslation();
  const { formats, types, isUseSoonOnly } = filters;
  const options: Option<Partial<RollFilters>>[] = [
    ...(isUseSoonOnly ? [{ label: t('film.list.useSoon'), value: { isUseSoonOnly: false } }] : []),
    ...formats.map((format) => ({
      label: t(`filmFormats.${format}`),
      value: { formats: toggleItem(formats, format) },
    })),
    ...types.map((type) => ({
      label: t(`filmKinds.${type}`),
      value: { types: toggleItem(types, type) },
    })),
  ];

  return (
    <ChoiceChips
      layout="scroll"
      trailingIcon="close"
      options={options}
      selectedValues={options.map((option) => option.value)}
      onPress={updateFilters}
    />
  );
}
