import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { TextInput as NativeTextInput, StyleSheet, View, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';

import { COMPACT_FONT_SCALE, CONTROL_HEIGHT, radius, spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { ChoiceChips } from '../common/ChoiceChips';
import { SecondaryText } from '../common/SecondaryText';
import { Field, type FormFieldProps } from './Field';

const MAX_SUGGESTION_COUNT = 8;

interface TextFieldProps
  extends
    FormFieldProps,
    Pick<
      TextInputProps,
      'placeholder' | 'inputMode' | 'multiline' | 'autoCapitalize' | 'selectTextOnFocus'
    > {
  prefix?: string;
  /** Values that one tap enters. */
  suggestions?: readonly string[];
}

export function TextField({
  name,
  label,
  hint,
  prefix,
  suggestions = [],
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useAppTheme();
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const { ref, value, onChange, onBlur } = field;
  const options = suggestions
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((text) => ({ value: text, label: text }));

  return (
    <Field
      label={label}
      hint={hint}
      errorKey={fieldState.error?.message}
      accessory={
        <ChoiceChips
          layout="scroll"
          options={options}
          selectedValues={[value]}
          onPress={onChange}
        />
      }
    >
      <TextInput
        ref={ref}
        mode="outlined"
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.invalid}
        autoCorrect={inputProps.multiline ?? false}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        // Paper's TextInput.Affix is invisible while the field is empty.
        render={(nativeProps) =>
          prefix === undefined ? (
            <NativeTextInput {...nativeProps} />
          ) : (
            <View style={styles.prefixRow}>
              <SecondaryText variant="bodyLarge" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {prefix}
              </SecondaryText>
              <NativeTextInput {...nativeProps} style={[nativeProps.style, styles.prefixedInput]} />
            </View>
          )
        }
        outlineStyle={styles.outline}
        contentStyle={inputProps.multiline && styles.multilineContent}
        style={[!inputProps.multiline && styles.singleLine, { backgroundColor: colors.surface }]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.control },
  prefixRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
  prefixedInput: { flex: 1, minWidth: 0, paddingHorizontal: 6 },
  singleLine: { height: CONTROL_HEIGHT },
  multilineContent: { minHeight: 84, paddingTop: spacing.md, paddingBottom: spacing.md },
});
