import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Divider, IconButton, Menu } from 'react-native-paper';

import { useModalOverlay } from '../../context/OverlayContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { DecorativeIcon } from './DecorativeIcon';
import { ListRow } from './ListRow';
import { SectionLabel } from './SectionLabel';

interface MenuSection {
  title?: string;
  items: { label: string; icon?: string; isChecked?: boolean; onPress: () => void }[];
}

interface ToolbarMenuProps {
  icon: string;
  label: string;
  sections: MenuSection[];
}

/** A round button that opens a menu. */
export function ToolbarMenu({ icon, label, sections }: ToolbarMenuProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);
  useModalOverlay(isOpen);

  const button = (
    <IconButton
      mode="outlined"
      icon={icon}
      size={22}
      iconColor={colors.onSurface}
      accessibilityLabel={label}
      onPress={() => {
        Keyboard.dismiss();
        setIsOpen(true);
      }}
      style={[styles.button, { borderColor: colors.outlineVariant }]}
    />
  );

  // A mounted Menu runs its closing animation and takes the focus, even if it was never open.
  if (!isOpen) return button;

  return (
    <Menu
      visible
      onDismiss={() => setIsOpen(false)}
      anchor={button}
      anchorPosition="bottom"
      // Edge to edge, the measured anchor position includes the status bar already.
      statusBarHeight={0}
      overlayAccessibilityLabel={t('common.close')}
      contentStyle={[styles.menu, { borderColor: colors.outlineVariant }]}
    >
      {sections.map(({ title, items }, sectionIndex) => (
        <Fragment key={sectionIndex}>
          {sectionIndex > 0 && <Divider />}
          {title !== undefined && (
            <View style={styles.title}>
              <SectionLabel label={title} />
            </View>
          )}
          {items.map((item) => (
            <ListRow
              key={item.label}
              role="menuitem"
              isDense
              aria-selected={item.isChecked}
              title={item.label}
              icon={item.icon}
              trailing={
                item.isChecked ? <DecorativeIcon name="check" color={colors.primary} /> : null
              }
              onPress={() => {
                setIsOpen(false);
                item.onPress();
              }}
            />
          ))}
        </Fragment>
      ))}
    </Menu>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: radius.pill, margin: 0 },
  menu: { width: 240, borderWidth: StyleSheet.hairlineWidth, borderRadius: radius.card },
  title: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});
