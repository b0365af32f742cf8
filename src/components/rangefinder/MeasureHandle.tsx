import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MIN_TOUCH_SIZE, radius, spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { viewfinderColors } from '../../styles/toolColors';
import { DecorativeIcon } from '../common/DecorativeIcon';

const ACCESSIBILITY_STEP = 4;
const GRIP_WIDTH = 56;
const GRIP_COLUMN_WIDTH = GRIP_WIDTH + 2 * spacing.xl;

interface MeasureHandleProps {
  edge: 'top' | 'bottom';
  /** Offsets are in points below the parent's center. The handle owns its offset once mounted. */
  initialOffset: number;
  minOffset: number;
  maxOffset: number;
  /** What a screen reader announces after each adjustment. */
  valueText: string;
  onChange: (offset: number) => void;
}

/** A horizontal line that is dragged to one edge of the subject. */
export function MeasureHandle({
  edge,
  initialOffset,
  minOffset,
  maxOffset,
  valueText,
  onChange,
}: MeasureHandleProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const offset = useSharedValue(initialOffset);
  const offsetFromTouch = useSharedValue(0);
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const moveHandle = (requestedOffset: number): void => {
    'worklet';
    const nextOffset = clamp(Math.round(requestedOffset), minOffset, maxOffset);
    offset.set(nextOffset);
    scheduleOnRN(onChange, nextOffset);
  };

  // The callbacks run on the UI thread. `translationY` would omit the pan's activation distance.
  const pan = Gesture.Pan()
    .withTestId(`${edge}-handle-pan`)
    .minDistance(1)
    .onBegin(({ absoluteY }) => offsetFromTouch.set(offset.get() - absoluteY))
    .onUpdate(({ absoluteY }) => moveHandle(absoluteY + offsetFromTouch.get()));

  function adjustHandle({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? -1 : 1;
    moveHandle(offset.get() + direction * ACCESSIBILITY_STEP);
  }

  return (
    <Animated.View style={[styles.handle, positionStyle]}>
      <View style={[styles.line, { backgroundColor: colors.accent }]} />
      <GestureDetector gesture={pan}>
        <View
          accessible
          // iOS makes a view adjustable for this role, but not for `role="slider"`.
          accessibilityRole="adjustable"
          aria-label={t(`rangefinder.handles.${edge}`)}
          aria-valuetext={valueText}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={adjustHandle}
          style={[styles.touchArea, styles[edge]]}
        >
          <View style={[styles.grip, { backgroundColor: colors.accent }]}>
            <DecorativeIcon name="unfold-more-horizontal" size={20} color={colors.onAccent} />
          </View>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const OUTLINE = `0 0 0 1px ${viewfinderColors.outline}`;

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '50%',
    left: 0,
    right: 0,
    height: MIN_TOUCH_SIZE,
    marginTop: -MIN_TOUCH_SIZE / 2,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  line: { height: 2, boxShadow: OUTLINE, pointerEvents: 'none' },
  touchArea: {
    position: 'absolute',
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  // Neither touch area covers the other's grip, so both stay reachable when the lines meet.
  top: { left: 0, right: GRIP_COLUMN_WIDTH },
  bottom: { left: GRIP_COLUMN_WIDTH, right: 0, alignItems: 'flex-end' },
  grip: {
    width: GRIP_WIDTH,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    boxShadow: OUTLINE,
  },
});
