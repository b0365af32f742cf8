import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 350;

interface DoubleTapGuardProps extends PropsWithChildren {
  /** The data that decides which buttons `children` show. */
  content: object;
  style?: StyleProp<ViewStyle>;
}

/** Ignores taps briefly after `content` changes, when a second tap would hit another button. */
export function DoubleTapGuard({ content, style, children }: DoubleTapGuardProps): ReactNode {
  const [settledContent, setSettledContent] = useState(content);

  useEffect(() => {
    const timer = setTimeout(() => setSettledContent(content), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <View collapsable={false} style={[style, content !== settledContent && styles.inert]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
