import { StackActions, useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { getGearName, type Gear } from '../../domain/gear/gear';
import { useFormatters } from '../../hooks/useFormatters';
import { formatGearFacts } from '../../i18n/gearText';
import { COMPACT_FONT_SCALE, spacing } from '../../styles/metrics';
import { Card } from '../common/Card';
import { SecondaryText } from '../common/SecondaryText';
import { GearCover } from '../covers/GearCover';
import { GearBadges } from './GearBadges';

const MIN_NAME_WIDTH = 104;

/** Unlike `ItemCard`, the price shares a row with the name, so that the badges get the full width. */
export const GearCard = memo(function GearCard({ gear }: { gear: Gear }): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const navigation = useNavigation();

  function openDetail(): void {
    // `push` lets one detail screen open another; unguarded, a double tap would open two.
    if (navigation.isFocused())
      navigation.dispatch(StackActions.push('GearDetail', { gearId: gear.id }));
  }

  return (
    <Card>
      <TouchableRipple role="button" onPress={openDetail}>
        <View style={styles.content}>
          <GearCover gear={gear} />
          <View style={styles.facts}>
            <View style={styles.titleRow}>
              <Text
                variant="titleMedium"
                numberOfLines={2}
                style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
              >
                {getGearName(gear)}
              </Text>
              <Text variant="headlineMedium" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {formatPrice(gear.purchasePriceCents)}
              </Text>
            </View>
            <SecondaryText numberOfLines={2}>{formatGearFacts(t, gear)}</SecondaryText>
            <View style={styles.badges}>
              <GearBadges gear={gear} />
            </View>
          </View>
        </View>
      </TouchableRipple>
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  facts: { flex: 1, paddingRight: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
