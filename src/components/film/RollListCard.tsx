import { memo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Roll } from '../../domain/rolls/roll';
import { radius, spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { DecorativeIcon } from '../common/DecorativeIcon';
import { SelectionMark } from '../common/SelectionMark';
import { RollCard } from './RollCard';

interface RollListCardProps {
  roll: Roll;
  count: number;
  isSelecting: boolean;
  isSelected: boolean;
  onToggle: (roll: Roll) => void;
  onDelete: (roll: Roll) => void;
}

function DeleteIndicator(): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.deleteIndicator, { backgroundColor: colors.errorContainer }]}>
      <DecorativeIcon name="trash-can-outline" color={colors.error} />
    </View>
  );
}

const renderDeleteIndicator = (): ReactNode => <DeleteIndicator />;

/** A card of the Film list: a swipe deletes it, and a long press selects it. */
export const RollListCard = memo(function RollListCard({
  roll,
  count,
  isSelecting,
  isSelected,
  onToggle,
  onDelete,
}: RollListCardProps): ReactNode {
  const { t } = useTranslation();
  const swipeable = useRef<SwipeableMethods>(null);

  const selectionProps = isSelecting && {
    role: 'checkbox' as const,
    'aria-checked': isSelected,
    isSelected,
    action: null,
    trailing: <SelectionMark isSelected={isSelected} />,
    onPress: () => onToggle(roll),
  };

  return (
    <Swipeable
      ref={swipeable}
      enabled={!isSelecting}
      overshootRight={false}
      renderRightActions={renderDeleteIndicator}
      containerStyle={styles.container}
      onSwipeableWillOpen={() => {
        swipeable.current?.close();
        onDelete(roll);
      }}
    >
      <RollCard
        roll={roll}
        count={count}
        onLongPress={() => onToggle(roll)}
        accessibilityActions={[
          { name: 'select', label: t('film.selection.select') },
          { name: 'delete', label: t('common.delete') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' ? onDelete(roll) : onToggle(roll)
        }
        {...selectionProps}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  deleteIndicator: {
    width: 80,
    marginLeft: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
