import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from 'react-native-paper';

import { useAppTheme } from '../../styles/theme';

interface DecorativeIconProps {
  /** A MaterialCommunityIcons name. */
  name: string;
  size?: number;
  color?: string;
}

/** An icon that screen readers skip. */
export function DecorativeIcon({ name, size = 24, color }: DecorativeIconProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Icon
        source={name}
        size={size}
        color={color ?? colors.onSurfaceVariant}
        allowFontScaling={false}
      />
    </View>
  );
}
