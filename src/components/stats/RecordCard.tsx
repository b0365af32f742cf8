import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { COMPACT_FONT_SCALE, spacing } from '../../styles/metrics';
import { Card } from '../common/Card';
import { SecondaryText } from '../common/SecondaryText';

const MIN_NAME_WIDTH = 88;

interface RecordCardProps {
  cover: ReactNode;
  label: string;
  name: string;
  figure: string;
  onPress: () => void;
}

export function RecordCard({ cover, label, name, figure, onPress }: RecordCardProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Card>
      <TouchableRipple role="button" aria-label={`${label}: ${name}, ${figure}`} onPress={onPress}>
        <View style={styles.content}>
          {cover}
          <View style={styles.facts}>
            <View style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
              <SecondaryText>{label}</SecondaryText>
              <Text variant="titleMedium" numberOfLines={2}>
                {name}
              </Text>
            </View>
            <Text variant="headlineMedium" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {figure}
            </Text>
          </View>
        </View>
      </TouchableRipple>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    paddingRight: 14,
  },
  facts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});
