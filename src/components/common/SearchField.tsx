import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from 'react-native-paper';

import { MAX_NAME_LENGTH } from '../../domain/limits';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { fontFamilies } from '../../styles/typography';
import { DecorativeIcon } from './DecorativeIcon';

interface SearchFieldProps {
  placeholder: string;
  query: string;
  onQueryChange: (query: string) => void;
}

export function SearchField({ placeholder, query, onQueryChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors.surfaceVariant }]}>
      <DecorativeIcon name="magnify" size={20} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        value={query}
        onChangeText={onQueryChange}
        maxLength={MAX_NAME_LENGTH}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.onSurface }]}
      />
      {query !== '' && (
        <IconButton
          icon="close"
          size={18}
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => onQueryChange('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radius.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 15,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clearButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    margin: 0,
  },
});
