import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSnackbarOffset } from '../../context/SnackbarContext';
import { SCREEN_MARGIN, spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { DoubleTapGuard } from './DoubleTapGuard';

interface ScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** The primary actions. They stay above the safe area and the keyboard. */
  footer?: ReactNode;
  /** Wraps `children` in a scroll view that has margins and keeps the focused field visible. */
  isScrollable?: boolean;
}

export function Screen({ header, footer, isScrollable = false, children }: ScreenProps): ReactNode {
  const { colors } = useAppTheme();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);

  const footerHeight = footer ? measuredFooterHeight : 0;
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  useSnackbarOffset(footerHeight + (tabBarHeight ?? 0));

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.xl + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        // A screen with a footer has no search field; a keyboard there belongs to a sheet.
        <KeyboardAvoidingView enabled={!footer} behavior="padding" style={styles.fill}>
          {children}
        </KeyboardAvoidingView>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              {
                backgroundColor: colors.surface,
                borderTopColor: colors.outlineVariant,
                paddingBottom: spacing.md + bottomInset,
              },
            ]}
          >
            <DoubleTapGuard content={isFocused} style={styles.actions}>
              {footer}
            </DoubleTapGuard>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.md,
    gap: spacing.md,
  },
  footer: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  actions: { gap: spacing.sm },
});
