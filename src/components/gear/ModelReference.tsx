import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { GearModel } from '../../catalog/types';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Card } from '../common/Card';
import { DecorativeIcon } from '../common/DecorativeIcon';
import { DetailRows } from '../common/DetailRows';
import { Notice } from '../common/Notice';
import { SectionLabel } from '../common/SectionLabel';

/** The specifications and features of a catalog model. */
export function ModelReference({ model }: { model: GearModel }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { language } = useAppSelector(selectSettings);

  return (
    <>
      <SectionLabel label={t('gear.detail.specifications')} />
      {model.aiGenerated && <Notice message={t('common.aiNotice')} />}
      <DetailRows
        rows={model.specs.map(({ label, value }) => ({
          label: label[language],
          value: value[language],
        }))}
      />
      <SectionLabel label={t('gear.detail.features')} />
      <Card style={styles.features}>
        {model.features.map((feature) => (
          <View key={feature.en} style={styles.feature}>
            <DecorativeIcon name="circle-medium" size={20} color={colors.primary} />
            <Text variant="bodyMedium" style={styles.featureText}>
              {feature[language]}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  features: { padding: spacing.lg, paddingLeft: 10, gap: spacing.md },
  feature: { flexDirection: 'row', gap: spacing.xs },
  featureText: { flex: 1 },
});
