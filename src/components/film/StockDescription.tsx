import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { PARAGRAPH_SEPARATOR } from '../../catalog/film/descriptions';
import type { LocalizedText } from '../../catalog/types';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { spacing } from '../../styles/metrics';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { SectionLabel } from '../common/SectionLabel';

export function StockDescription({ description }: { description: LocalizedText }): ReactNode {
  const { t } = useTranslation();
  const { language } = useAppSelector(selectSettings);
  return (
    <>
      <SectionLabel label={t('film.aboutThisFilm')} />
      <Notice message={t('common.aiNotice')} />
      <Card style={styles.card}>
        {description[language].split(PARAGRAPH_SEPARATOR).map((paragraph) => (
          <Text key={paragraph} selectable variant="bodyLarge" style={styles.paragraph}>
            {paragraph}
          </Text>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md },
  paragraph: { fontSize: 15 },
});
