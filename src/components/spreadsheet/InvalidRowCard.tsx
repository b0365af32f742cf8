import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { CellError } from '../../domain/spreadsheet/importTypes';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { joinFacts } from '../../utils/text';
import { Card } from '../common/Card';
import { DecorativeIcon } from '../common/DecorativeIcon';
import { SecondaryText } from '../common/SecondaryText';

/** Gives the column, the value and the cause of each error of one row. */
export function InvalidRowCard({ errors }: { errors: [CellError, ...CellError[]] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { currency } = useAppSelector(selectSettings);
  const [{ rowNumber, filmText }] = errors;

  return (
    <Card style={styles.card}>
      <Text variant="titleMedium" numberOfLines={2}>
        {joinFacts([t('spreadsheet.review.row', { rowNumber }), filmText])}
      </Text>
      {errors.map(({ column, text, cause }, index) => (
        <View key={index} accessible style={styles.error}>
          <DecorativeIcon name="alert-circle-outline" size={20} color={colors.error} />
          <View style={styles.text}>
            <Text variant="titleSmall" numberOfLines={3} style={{ color: colors.error }}>
              {text ? t('spreadsheet.review.cell', { column, text }) : column}
            </Text>
            <SecondaryText>{t(`spreadsheet.cellErrors.${cause}`, { currency })}</SecondaryText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  error: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
