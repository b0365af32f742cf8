import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { REMINDER_DAY_OPTIONS } from '../../domain/settings/settings';
import { useNotificationPermission } from '../../hooks/settings/useNotificationPermission';
import { useSettings } from '../../hooks/settings/useSettings';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import { useAppSelector } from '../../store/hooks';
import { selectNeedsReminders } from '../../store/settingsSelectors';
import { spacing } from '../../styles/metrics';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { SectionLabel } from '../common/SectionLabel';
import { SegmentedControl } from '../common/SegmentedControl';
import { InfoRow } from './InfoRow';

function PermissionHint(): ReactNode {
  const { t } = useTranslation();
  const openSystemSettings = useOpenSystemSettings();
  const { permission, requestPermission } = useNotificationPermission();
  const needsReminders = useAppSelector(selectNeedsReminders);

  if (permission === 'blocked') {
    const action = { label: t('common.openSettings'), onPress: openSystemSettings };
    return <Notice tone="warning" message={t('settings.reminders.blocked')} action={action} />;
  }
  // Android allows a second prompt after the first refusal.
  if (permission === 'askable' && needsReminders) {
    const action = { label: t('settings.reminders.allow'), onPress: requestPermission };
    return <Notice tone="warning" message={t('settings.reminders.askable')} action={action} />;
  }
  return null;
}

export function ReminderSection(): ReactNode {
  const { t } = useTranslation();
  const { settings, changeSettings } = useSettings();
  const options = REMINDER_DAY_OPTIONS.map((count) => ({
    value: count,
    label: t('common.dayCount', { count }),
  }));

  return (
    <>
      <SectionLabel label={t('settings.sections.reminders')} />
      <PermissionHint />
      <Card>
        <InfoRow
          icon="bell-outline"
          title={t('settings.reminders.leadTime')}
          description={t('settings.reminders.explanation')}
        />
        <View style={styles.control}>
          <SegmentedControl
            label={t('settings.reminders.leadTime')}
            options={options}
            value={settings.reminderDays}
            onChange={(reminderDays) => changeSettings({ reminderDays })}
          />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
