import { useWindowDimensions } from 'react-native';

import { NARROW_SCREEN_WIDTH } from '../styles/metrics';

export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < NARROW_SCREEN_WIDTH;
}
