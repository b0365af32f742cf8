import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { getShortStockName } from '../../domain/stocks/stock';
import type { MeterFilm } from '../../hooks/meter/useMeterFilm';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '../../styles/metrics';
import { viewfinderColors } from '../../styles/toolColors';
import { joinFacts } from '../../utils/text';
import { DecorativeIcon } from '../common/DecorativeIcon';
import { OptionSheet } from '../common/OptionSheet';
import { FilmCover } from '../covers/FilmCover';

const COVER_SIZE = 32;

/** Names the roll that is metered for, and offers the other loaded rolls. */
export function RollSelector({ film }: { film: MeterFilm }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { loadedRolls, roll, chooseRoll } = film;
  if (loadedRolls.length === 0) return null;

  const name = roll && joinFacts([getShortStockName(roll.stock), roll.cameraName]);
  const rollOptions = loadedRolls.map(({ id, stock, cameraName, iso }) => ({
    value: id,
    label: stock.name,
    description: joinFacts([cameraName, iso !== null && t('meter.iso', { iso })]),
  }));
  const noRoll = { value: undefined, label: t('meter.noRoll'), description: t('meter.noRollHint') };

  return (
    <>
      <TouchableRipple
        borderless
        role="button"
        aria-label={name ? t('meter.rollLabel', { name }) : t('meter.chooseRoll')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <View style={styles.content}>
          <View style={styles.cover}>
            {roll ? (
              <FilmCover stock={roll.stock} size={COVER_SIZE} />
            ) : (
              <DecorativeIcon name="film" />
            )}
          </View>
          <Text
            variant="titleSmall"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.name}
          >
            {name ?? t('meter.chooseRoll')}
          </Text>
          <DecorativeIcon name="chevron-down" size={20} />
        </View>
      </TouchableRipple>
      {isSheetOpen && (
        <OptionSheet
          title={t('meter.chooseRoll')}
          options={[...rollOptions, noRoll]}
          value={roll?.id}
          onChange={chooseRoll}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    borderRadius: radius.control,
    backgroundColor: viewfinderColors.panel,
  },
  content: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 6,
    paddingRight: spacing.sm,
  },
  cover: { width: COVER_SIZE, alignItems: 'center' },
  name: { flexShrink: 1 },
});
