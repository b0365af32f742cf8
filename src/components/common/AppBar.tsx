import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';

export interface AppBarAction {
  icon: string;
  label: string;
  onPress: () => void;
}

interface AppBarProps extends PropsWithChildren {
  title?: string;
  /** The leading button: a back arrow by default, and `none` on a tab. */
  leading?: 'back' | 'close' | 'none' | AppBarAction;
  actions?: AppBarAction[];
}

function AppBarButton({ icon, label, onPress }: AppBarAction): ReactNode {
  const { colors } = useAppTheme();
  return (
    <IconButton
      icon={icon}
      iconColor={colors.onAppBar}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

function BackButton({ kind }: { kind: 'back' | 'close' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const icon = kind === 'back' ? 'arrow-left' : 'close';
  return <AppBarButton icon={icon} label={t(`common.${kind}`)} onPress={navigation.goBack} />;
}

/** The deep blue bar. `children` appear below the title, for a tab's key figures. */
export function AppBar({
  title,
  leading = 'back',
  actions = [],
  children,
}: AppBarProps): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={{ backgroundColor: colors.appBar, paddingTop: insets.top }}>
      <View style={styles.titleRow}>
        {(leading === 'back' || leading === 'close') && <BackButton kind={leading} />}
        {typeof leading === 'object' && <AppBarButton {...leading} />}
        <View style={styles.title}>
          {title !== undefined && (
            <Text
              role="heading"
              variant="titleLarge"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={{ color: colors.onAppBar }}
            >
              {title}
            </Text>
          )}
        </View>
        {actions.map((action) => (
          <AppBarButton key={action.label} {...action} />
        ))}
      </View>
      {children ? <View style={styles.content}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  title: { flex: 1, marginHorizontal: SCREEN_MARGIN - 6 },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    margin: 0,
  },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md },
});
