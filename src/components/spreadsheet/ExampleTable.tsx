import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';

import { COMPACT_FONT_SCALE, spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Card } from '../common/Card';

const EXAMPLE_COLUMNS = [
  { name: 'film', cells: ['Portra 400', 'HP5'] },
  { name: 'format', cells: ['35mm', '120'] },
  { name: 'quantity', cells: ['5', '12'] },
  { name: 'expiry', cells: ['10/2028', '2029'] },
] as const;

export function ExampleTable(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const headerStyle = {
    backgroundColor: colors.primaryContainer,
    color: colors.onPrimaryContainer,
  };
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };

  return (
    <Card style={styles.table}>
      {EXAMPLE_COLUMNS.map(({ name, cells }) => (
        <View key={name} accessible style={styles.column}>
          <Text variant="labelMedium" style={[styles.cell, headerStyle]} {...textProps}>
            {t(`spreadsheet.exampleColumns.${name}`)}
          </Text>
          {cells.map((cell, index) => (
            <Fragment key={cell}>
              {index > 0 && <Divider />}
              <Text variant="bodySmall" style={styles.cell} {...textProps}>
                {cell}
              </Text>
            </Fragment>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row' },
  column: { flexGrow: 1, flexShrink: 1 },
  cell: { paddingLeft: spacing.md, paddingVertical: spacing.sm },
});
