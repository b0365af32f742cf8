import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsSettled } from '../../hooks/useIsSettled';

interface DoubleTapGuardProps extends PropsWithChildren {
  /** The data that decides which buttons `children` show. */
  content?: unknown;
  /** Accepts taps right after mounting, for what shows at launch. */
  isInitiallySettled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * Absorbs taps briefly after mounting and after `content` changes, when the second tap of a
 * double tap would hit a button that has just appeared.
 */
export function DoubleTapGuard({
  content,
  isInitiallySettled,
  style,
  children,
}: DoubleTapGuardProps): ReactNode {
  const isSettled = useIsSettled(content, isInitiallySettled);
  return (
    <View collapsable={false} style={[style, !isSettled && styles.inert]}>
      {children}
      {!isSettled && <View style={[StyleSheet.absoluteFill, styles.overlay]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'box-only' },
  // Covers descendants that set their own `pointerEvents`, such as Swipeable.
  overlay: { pointerEvents: 'auto' },
});
