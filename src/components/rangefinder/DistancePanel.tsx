import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { formatHeight, HEIGHT_PRESETS, type DistanceUnit } from '../../domain/rangefinder/lengths';
import { radius, spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { ReadoutFigure } from '../camera/ReadoutFigure';
import { ChoiceChips } from '../common/ChoiceChips';
import { DecorativeIcon } from '../common/DecorativeIcon';
import { HeightSheet } from './HeightSheet';

interface DistancePanelProps {
  distanceText: string | null;
  heightMeters: number;
  unit: DistanceUnit;
  onHeightChange: (heightMeters: number) => void;
}

/** The distance, and the subject's real height with its presets. */
export function DistancePanel({
  distanceText,
  heightMeters,
  unit,
  onHeightChange,
}: DistancePanelProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [isEditingHeight, setIsEditingHeight] = useState(false);
  const heightText = `${formatHeight(heightMeters, unit)} ${unit}`;
  const presets = HEIGHT_PRESETS.map(({ name, meters }) => ({
    value: meters,
    label: t(`rangefinder.presets.${name}`),
  }));

  return (
    <>
      <View style={styles.row}>
        <ReadoutFigure
          label={t('rangefinder.distance')}
          value={distanceText}
          color={colors.accent}
        />
        <TouchableRipple
          borderless
          role="button"
          aria-label={t('rangefinder.editHeight', { height: heightText })}
          onPress={() => setIsEditingHeight(true)}
          style={[styles.heightButton, { backgroundColor: colors.surface }]}
        >
          <View aria-hidden style={styles.row}>
            <ReadoutFigure
              label={t('rangefinder.subjectHeight')}
              value={heightText}
              color={colors.onSurface}
            />
            <DecorativeIcon name="pencil-outline" size={20} color={colors.primary} />
          </View>
        </TouchableRipple>
      </View>
      <ChoiceChips<number>
        layout="fill"
        options={presets}
        selectedValues={[heightMeters]}
        onPress={onHeightChange}
      />
      {isEditingHeight && (
        <HeightSheet
          heightMeters={heightMeters}
          unit={unit}
          onChange={onHeightChange}
          onDismiss={() => setIsEditingHeight(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  heightButton: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.card,
  },
});
