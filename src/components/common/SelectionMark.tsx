import type { ReactNode } from 'react';

import { useAppTheme } from '../../styles/theme';
import { DecorativeIcon } from './DecorativeIcon';

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  const { colors } = useAppTheme();
  return isSelected ? (
    <DecorativeIcon name="check-circle" color={colors.primary} />
  ) : (
    <DecorativeIcon name="circle-outline" color={colors.outline} />
  );
}
