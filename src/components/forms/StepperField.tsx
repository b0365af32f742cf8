import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from 'react-native-paper';

import { useServices } from '../../context/ServicesContext';
import { COMPACT_FONT_SCALE, CONTROL_HEIGHT, MIN_TOUCH_SIZE, radius } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { fontFamilies } from '../../styles/typography';
import { clampNumber, parseWholeNumber } from '../../utils/numbers';
import { ChoiceChips } from '../common/ChoiceChips';
import { Field, type FormFieldProps } from './Field';

interface StepperFieldProps extends FormFieldProps {
  max: number;
  presets?: readonly number[];
}

/** Holds a count from 1 to `max`; 0 while the typed text is not a number. */
export function StepperField({
  name,
  label,
  hint,
  max,
  presets = [],
}: StepperFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { playHaptic } = useServices();
  const { field, fieldState } = useController<Record<string, number>>({ name });
  const { ref, value, onChange } = field;
  const borderColor = fieldState.invalid ? colors.error : colors.outline;
  const options = presets.map((preset) => ({ value: preset, label: String(preset) }));

  function selectCount(count: number): void {
    playHaptic('selection');
    onChange(clampNumber(count, 1, max));
  }

  return (
    <Field
      label={label}
      hint={hint}
      errorKey={fieldState.error?.message}
      accessory={
        <ChoiceChips
          layout="fill"
          options={options}
          selectedValues={[value]}
          onPress={selectCount}
        />
      }
    >
      <View style={[styles.pill, { backgroundColor: colors.surface, borderColor }]}>
        <IconButton
          icon="minus"
          iconColor={colors.onSurface}
          accessibilityLabel={t('common.decrease', { label })}
          disabled={value <= 1}
          onPress={() => selectCount(value - 1)}
          style={styles.button}
        />
        <TextInput
          ref={ref}
          aria-label={label}
          inputMode="numeric"
          selectTextOnFocus
          maxLength={3}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          value={value === 0 ? '' : String(value)}
          onChangeText={(text) => onChange(parseWholeNumber(text) ?? 0)}
          style={[styles.input, { color: colors.onSurface }]}
        />
        <IconButton
          icon="plus"
          iconColor={colors.onSurface}
          accessibilityLabel={t('common.increase', { label })}
          disabled={value >= max}
          onPress={() => selectCount(value + 1)}
          style={styles.button}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  pill: {
    height: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: radius.pill, margin: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    height: MIN_TOUCH_SIZE,
    padding: 0,
    textAlign: 'center',
    fontFamily: fontFamilies.figure,
    fontSize: 24,
  },
});
