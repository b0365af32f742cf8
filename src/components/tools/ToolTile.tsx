import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { radius, spacing } from '../../styles/metrics';
import { toolColors } from '../../styles/toolColors';
import { Card } from '../common/Card';
import { DecorativeIcon } from '../common/DecorativeIcon';
import { SecondaryText } from '../common/SecondaryText';

/** Each name is also the tool's route. */
export const TOOL_NAMES = ['LightMeter', 'Rangefinder', 'IdentifyFilm', 'ImageSplit'] as const;
type ToolName = (typeof TOOL_NAMES)[number];

const ICON_BY_TOOL: Record<ToolName, string> = {
  LightMeter: 'camera-metering-spot',
  Rangefinder: 'arrow-expand-vertical',
  IdentifyFilm: 'line-scan',
  ImageSplit: 'view-split-horizontal',
};

export function ToolTile({ tool, onPress }: { tool: ToolName; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const title = t(`tools.hub.${tool}.title`);
  const description = t(`tools.hub.${tool}.description`);

  return (
    <Card style={styles.fill}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={title}
        accessibilityHint={description}
        onPress={onPress}
        style={styles.fill}
      >
        <View>
          <View style={[styles.artwork, { backgroundColor: toolColors[tool] }]}>
            <View style={styles.disc}>
              <DecorativeIcon name={ICON_BY_TOOL[tool]} size={46} color={toolColors.icon} />
            </View>
          </View>
          <View style={styles.text}>
            <Text variant="titleMedium">{title}</Text>
            <SecondaryText>{description}</SecondaryText>
          </View>
        </View>
      </TouchableRipple>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  artwork: { height: 124, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: toolColors.iconDisc,
  },
  text: { padding: spacing.md, paddingRight: spacing.sm, gap: 2 },
});
