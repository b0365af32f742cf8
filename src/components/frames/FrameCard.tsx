import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatAperture, formatShutter } from '../../domain/exposure/exposureScales';
import type { Frame } from '../../domain/frames/frame';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { formatCalendarDate } from '../../i18n/dateFormats';
import { useAppSelector } from '../../store/hooks';
import { selectGearById, selectSettings } from '../../store/selectors';
import { radius } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { joinFacts } from '../../utils/text';
import { DecorativeIcon } from '../common/DecorativeIcon';
import { ItemCard } from '../common/ItemCard';

export function FrameCard({ frame }: { frame: Frame }): ReactNode {
  const { rollId, frameNumber, capturedAt, fNumber, exposureSeconds, lensId, note } = frame;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const { language } = useAppSelector(selectSettings);
  const lens = useAppSelector((state) => selectGearById(state, lensId));
  const settings = joinFacts([
    fNumber !== null && formatAperture(fNumber),
    exposureSeconds !== null && formatShutter(exposureSeconds),
  ]);

  return (
    <ItemCard
      cover={
        <View style={[styles.number, { backgroundColor: colors.primaryContainer }]}>
          <Text
            variant="headlineMedium"
            allowFontScaling={false}
            style={{ color: colors.onPrimaryContainer }}
          >
            {frameNumber}
          </Text>
        </View>
      }
      title={settings || t('frames.frame', { frameNumber })}
      subtitle={joinFacts([formatCalendarDate(capturedAt, 'dayAndTime', language), lens?.name])}
      badges={
        note !== '' && (
          <Text variant="bodyMedium" numberOfLines={3}>
            {note}
          </Text>
        )
      }
      trailing={!isNarrow && <DecorativeIcon name="chevron-right" />}
      onPress={() => navigation.navigate('EditFrame', { rollId, frameNumber })}
    />
  );
}

const styles = StyleSheet.create({
  number: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
