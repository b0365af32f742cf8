import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCameraImageSize } from '../../hooks/camera/useCameraImageSize';
import type { Rangefinder } from '../../hooks/rangefinder/useRangefinder';
import { MeasureHandle } from './MeasureHandle';

/** Keeps a whole grip inside the viewfinder. */
const EDGE_MARGIN = 16;

interface HandlePairProps {
  rangefinder: Rangefinder;
  /** The distance, or the reason that there is none. */
  valueText: string;
}

/** The two handles. They cannot cross, or leave the visible part of the image. */
export function HandlePair({ rangefinder, valueText }: HandlePairProps): ReactNode {
  const { topOffset, setTopOffset, bottomOffset, setBottomOffset } = rangefinder;
  const [visibleHeight, setVisibleHeight] = useState(useCameraImageSize().height);
  const maxOffset = Math.floor(visibleHeight / 2) - EDGE_MARGIN;

  return (
    <View
      onLayout={(event) => setVisibleHeight(event.nativeEvent.layout.height)}
      style={StyleSheet.absoluteFill}
    >
      <MeasureHandle
        edge="top"
        initialOffset={topOffset}
        minOffset={-maxOffset}
        maxOffset={bottomOffset}
        valueText={valueText}
        onChange={setTopOffset}
      />
      <MeasureHandle
        edge="bottom"
        initialOffset={bottomOffset}
        minOffset={topOffset}
        maxOffset={maxOffset}
        valueText={valueText}
        onChange={setBottomOffset}
      />
    </View>
  );
}
