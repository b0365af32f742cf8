import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { IconButton, Portal, Text } from 'react-native-paper';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useModalOverlay } from '../../context/OverlayContext';
import { useSheetSnackbarOffset } from '../../context/SnackbarContext';
import { useIsSettled } from '../../hooks/useIsSettled';
import { MIN_TOUCH_SIZE, radius, SCREEN_MARGIN, spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { DoubleTapGuard } from './DoubleTapGuard';

const ENTER_DURATION_MS = 200;

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  /** The primary action. It stays visible while the content scrolls. */
  footer?: ReactNode;
  /** Removes the side margins and gaps, for `ListRow` children. */
  isFullWidth?: boolean;
  onDismiss: () => void;
}

/** A modal sheet, open while it is mounted. The backdrop and Android's back button dismiss it. */
export function BottomSheet({
  title,
  footer,
  isFullWidth = false,
  onDismiss,
  children,
}: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  // A tapped reminder or a snackbar action can open another screen.
  const isVisible = useIsFocused();
  const isSettled = useIsSettled();
  const [footerHeight, setFooterHeight] = useState(0);
  useModalOverlay(isVisible);
  useSheetSnackbarOffset(isVisible && footer ? footerHeight + insets.bottom : null);

  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (!isVisible) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isVisible, onDismiss]);

  if (!isVisible) return null;
  return (
    <Portal>
      <View onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
        <Animated.View
          entering={FadeIn.duration(ENTER_DURATION_MS)}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.fill}
        >
          <Pressable
            aria-hidden
            onPress={isSettled ? onDismiss : undefined}
            style={[styles.fill, { minHeight: insets.top + spacing.xl }]}
          />
          <Animated.View
            testID="sheet"
            // SlideInDown fixes its target position, which moves while the keyboard closes.
            entering={FadeInDown.duration(ENTER_DURATION_MS)}
            style={[
              styles.sheet,
              { backgroundColor: colors.surface, paddingBottom: insets.bottom },
            ]}
          >
            <View style={styles.header}>
              <Text role="heading" variant="titleLarge" numberOfLines={2} style={styles.fill}>
                {title}
              </Text>
              <IconButton
                icon="close"
                accessibilityLabel={t('common.close')}
                onPress={() => onDismiss()}
                style={styles.closeButton}
              />
            </View>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={isFullWidth ? styles.fullWidthContent : styles.content}
            >
              {children}
            </ScrollView>
            {footer ? (
              <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
                <DoubleTapGuard style={styles.content}>{footer}</DoubleTapGuard>
              </View>
            ) : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingTop: spacing.md,
    paddingLeft: SCREEN_MARGIN,
  },
  closeButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    margin: 0,
  },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.lg, gap: spacing.md },
  fullWidthContent: { paddingBottom: spacing.sm },
});
