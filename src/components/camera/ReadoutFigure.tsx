import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { COMPACT_FONT_SCALE } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { SecondaryText } from '../common/SecondaryText';

const MAX_CHARACTERS_AT_FULL_SIZE = 7;
const REDUCED_SCALE = 0.62;

interface ReadoutFigureProps {
  label: string;
  /** Null shows a dash. */
  value: string | null;
  color: string;
  style?: StyleProp<ViewStyle>;
}

/** A large figure under its label. */
export function ReadoutFigure({ label, value, color, style }: ReadoutFigureProps): ReactNode {
  const { colors, fonts } = useAppTheme();
  const font = useIsNarrowScreen() ? fonts.displayMedium : fonts.displayLarge;
  const text = value ?? '—';
  const isShortNumber = /\d/.test(text) && text.length <= MAX_CHARACTERS_AT_FULL_SIZE;
  const scale = isShortNumber ? 1 : REDUCED_SCALE;

  useAnnouncement(value && `${label}: ${value}`);

  return (
    <View accessible aria-label={`${label}: ${text}`} style={style}>
      <SecondaryText
        variant="labelSmall"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </SecondaryText>
      <Text
        numberOfLines={1}
        allowFontScaling={false}
        style={[
          font,
          { fontSize: font.fontSize * scale, color: value === null ? colors.outline : color },
        ]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { textTransform: 'uppercase' },
});
