import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';

import { CONTROL_HEIGHT, radius, spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';

interface TorchButtonProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** Positions itself in the top right corner of the viewfinder. */
export function TorchButton({ isOn, onChange }: TorchButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <IconButton
      icon={isOn ? 'flashlight' : 'flashlight-off'}
      iconColor={isOn ? colors.onAccent : colors.onSurface}
      containerColor={isOn ? colors.accent : colors.raisedSurface}
      accessibilityLabel={t(isOn ? 'scan.turnTorchOff' : 'scan.turnTorchOn')}
      onPress={() => onChange(!isOn)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-end',
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    margin: spacing.md,
    borderRadius: radius.pill,
  },
});
