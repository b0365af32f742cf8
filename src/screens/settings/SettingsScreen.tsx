import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar } from '../../components/common/AppBar';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { DataSection } from '../../components/settings/DataSection';
import { GeneralSection } from '../../components/settings/GeneralSection';
import { ReminderSection } from '../../components/settings/ReminderSection';
import { RowGroup } from '../../components/settings/RowGroup';
import { useDeleteAllData } from '../../hooks/settings/useDeleteAllData';
import type { TabScreenProps } from '../../navigation/types';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const deleteAllData = useDeleteAllData();

  return (
    <Screen isScrollable header={<AppBar leading="none" title={t('tabs.Settings')} />}>
      <ReminderSection />
      <GeneralSection />
      <DataSection />
      <RowGroup>
        <ListRow
          icon="information-outline"
          title={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          isDestructive
          icon="trash-can-outline"
          title={t('settings.deleteAll.title')}
          trailing={null}
          onPress={deleteAllData}
        />
      </RowGroup>
    </Screen>
  );
}
