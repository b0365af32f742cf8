import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from 'react-native-paper';

import { addSteps, formatStopOffset } from '../../domain/exposure/exposureScales';
import { CONTROL_HEIGHT, radius } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';

const MAX_OFFSET_EV = 5;

interface EvStepperProps {
  /** Names the buttons for screen readers. */
  label: string;
  offsetEv: number;
  onChange: (offsetEv: number) => void;
}

/** Changes an exposure offset in third stops. */
export function EvStepper({ label, offsetEv, onChange }: EvStepperProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  const renderButton = (direction: 1 | -1): ReactNode => (
    <IconButton
      icon={direction > 0 ? 'plus' : 'minus'}
      iconColor={colors.onSurface}
      accessibilityLabel={t(direction > 0 ? 'common.increase' : 'common.decrease', { label })}
      disabled={direction * offsetEv >= MAX_OFFSET_EV}
      onPress={() => onChange(addSteps(offsetEv, direction))}
      style={styles.button}
    />
  );

  return (
    <View style={[styles.stepper, { borderColor: colors.outline }]}>
      {renderButton(-1)}
      <Text variant="headlineSmall" aria-live="polite">
        {t('meter.evOffset', { offset: formatStopOffset(offsetEv) })}
      </Text>
      {renderButton(1)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  button: { width: 64, height: CONTROL_HEIGHT, borderRadius: radius.pill, margin: 0 },
});
