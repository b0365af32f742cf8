import Constants from 'expo-constants';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AppBar } from '../../components/common/AppBar';
import { Screen } from '../../components/common/Screen';
import { SecondaryText } from '../../components/common/SecondaryText';
import { SectionLabel } from '../../components/common/SectionLabel';
import { FontLicenses } from '../../components/settings/FontLicenses';
import { InfoRow } from '../../components/settings/InfoRow';
import { RowGroup } from '../../components/settings/RowGroup';
import { spacing } from '../../styles/metrics';

const PRIVACY_TOPICS = [
  { topic: 'offline', icon: 'cloud-off-outline' },
  { topic: 'photos', icon: 'camera-lock-outline' },
  { topic: 'backups', icon: 'shield-check-outline' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen isScrollable header={<AppBar title={t('settings.about.title')} />}>
      <View style={styles.identity}>
        <Image aria-hidden source={require('../../../assets/icon.png')} style={styles.icon} />
        <Text variant="headlineSmall">{t('common.appName')}</Text>
        <SecondaryText variant="bodyMedium" style={styles.centeredText}>
          {t('settings.about.tagline')}
        </SecondaryText>
        <SecondaryText>
          {t('settings.about.version', { version: Constants.expoConfig?.version })}
        </SecondaryText>
      </View>

      <SectionLabel label={t('settings.about.privacy')} />
      <RowGroup>
        {PRIVACY_TOPICS.map(({ topic, icon }) => (
          <InfoRow
            key={topic}
            icon={icon}
            title={t(`settings.about.${topic}.title`)}
            description={t(`settings.about.${topic}.message`)}
          />
        ))}
      </RowGroup>

      <SectionLabel label={t('settings.about.fonts')} />
      <FontLicenses />
      <SecondaryText style={styles.footnote}>{t('settings.about.trademarks')}</SecondaryText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs / 2, paddingVertical: spacing.md },
  icon: { width: 80, height: 80, borderRadius: 18, marginBottom: spacing.sm },
  centeredText: { textAlign: 'center' },
  footnote: { marginHorizontal: spacing.xs },
});
