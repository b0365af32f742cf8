import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatStopOffset } from '../../domain/exposure/exposureScales';
import type { MeterFilm } from '../../hooks/meter/useMeterFilm';
import { ChoiceChips } from '../common/ChoiceChips';
import { OptionSheet } from '../common/OptionSheet';
import { CompensationSheet } from './CompensationSheet';
import { IsoSheet } from './IsoSheet';

const STOPS_BY_FILTER = { ND2: 1, ND4: 2, ND8: 3, ND16: 4, ND32: 5, ND64: 6, ND256: 8, ND1000: 10 };

/** The ISO, the compensation and the ND filter. An active correction is highlighted. */
export function FilmSettingsBar({ film }: { film: MeterFilm }): ReactNode {
  const { t } = useTranslation();
  const { settings, updateSettings } = film;
  const [editedSetting, setEditedSetting] = useState<keyof typeof settings | null>(null);
  const closeSheet = (): void => setEditedSetting(null);

  const noFilter = { value: 0, label: t('meter.noFilter') };
  const filters = Object.entries(STOPS_BY_FILTER).map(([label, value]) => ({
    value,
    label,
    description: t('meter.stopCount', { count: value }),
  }));
  const filter = filters.find(({ value }) => value === settings.filterStops) ?? noFilter;
  const offset = formatStopOffset(settings.compensationEv);
  const corrections = ['compensationEv', 'filterStops'] as const;

  return (
    <>
      <ChoiceChips<keyof typeof settings>
        layout="fill"
        options={[
          { value: 'iso', label: t('meter.iso', { iso: settings.iso }) },
          { value: 'compensationEv', label: t('meter.evOffset', { offset }) },
          { value: 'filterStops', label: filter.label },
        ]}
        selectedValues={corrections.filter((name) => settings[name] !== 0)}
        onPress={setEditedSetting}
      />
      {editedSetting === 'iso' && (
        <IsoSheet
          iso={settings.iso}
          onChange={(iso) => updateSettings({ iso })}
          onDismiss={closeSheet}
        />
      )}
      {editedSetting === 'compensationEv' && (
        <CompensationSheet
          compensationEv={settings.compensationEv}
          onChange={(compensationEv) => updateSettings({ compensationEv })}
          onDismiss={closeSheet}
        />
      )}
      {editedSetting === 'filterStops' && (
        <OptionSheet
          title={t('meter.filter')}
          options={[noFilter, ...filters]}
          value={settings.filterStops}
          onChange={(filterStops) => updateSettings({ filterStops })}
          onDismiss={closeSheet}
        />
      )}
    </>
  );
}
