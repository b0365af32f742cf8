import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { THEME_MODES } from '../../domain/settings/preferences';
import { LANGUAGES, type Language } from '../../domain/settings/settings';
import { useSettings } from '../../hooks/settings/useSettings';
import { usePreference } from '../../hooks/usePreference';
import { ListRow } from '../common/ListRow';
import { OptionSheet } from '../common/OptionSheet';
import { SectionLabel } from '../common/SectionLabel';
import { CurrencySheet } from './CurrencySheet';
import { RowGroup } from './RowGroup';

/** Each language names itself, so that it can be found from the other one. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', zh: '简体中文' };

export function GeneralSection(): ReactNode {
  const { t } = useTranslation();
  const { settings, changeSettings } = useSettings();
  const [themeMode, setThemeMode] = usePreference('themeMode');
  const [activeSheet, setActiveSheet] = useState<'currency' | 'language' | 'theme' | null>(null);
  const closeSheet = (): void => setActiveSheet(null);

  return (
    <>
      <SectionLabel label={t('settings.sections.general')} />
      <RowGroup>
        <ListRow
          icon="cash-multiple"
          title={t('settings.currency.title')}
          value={settings.currency}
          onPress={() => setActiveSheet('currency')}
        />
        <ListRow
          icon="translate"
          title={t('settings.language')}
          value={LANGUAGE_NAMES[settings.language]}
          onPress={() => setActiveSheet('language')}
        />
        <ListRow
          icon="theme-light-dark"
          title={t('settings.theme.title')}
          value={t(`settings.theme.${themeMode}`)}
          onPress={() => setActiveSheet('theme')}
        />
      </RowGroup>
      {activeSheet === 'currency' && (
        <CurrencySheet currency={settings.currency} onDismiss={closeSheet} />
      )}
      {activeSheet === 'language' && (
        <OptionSheet
          title={t('settings.language')}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={settings.language}
          onChange={(language) => changeSettings({ language })}
          onDismiss={closeSheet}
        />
      )}
      {activeSheet === 'theme' && (
        <OptionSheet
          title={t('settings.theme.title')}
          options={THEME_MODES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
          value={themeMode}
          onChange={setThemeMode}
          onDismiss={closeSheet}
        />
      )}
    </>
  );
}
