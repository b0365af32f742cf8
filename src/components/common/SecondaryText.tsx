import type { ComponentProps, ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { useAppTheme } from '../../styles/theme';

export function SecondaryText({ style, ...textProps }: ComponentProps<typeof Text>): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Text variant="bodySmall" style={[{ color: colors.onSurfaceVariant }, style]} {...textProps} />
  );
}
