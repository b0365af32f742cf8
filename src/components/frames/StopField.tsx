import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { STEPS_PER_STOP } from '../../domain/exposure/exposureScales';
import type { FrameExposure } from '../../domain/frames/frame';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { ChipGrid } from '../forms/ChipGrid';

interface StopFieldProps {
  name: keyof FrameExposure;
  label: string;
  stops: readonly { index: number; value: number }[];
  formatValue: (value: number) => string;
  showsThirdStops: boolean;
}

/** Holds an aperture or a shutter speed. A tap on the selected chip clears it. */
export function StopField({
  name,
  label,
  stops,
  formatValue,
  showsThirdStops,
}: StopFieldProps): ReactNode {
  const { field } = useController<FrameExposure>({ name });
  const isNarrow = useIsNarrowScreen();
  // Labels are compared, because a stored 1/250 s and the exact 1/256 s are the same stop.
  const selectedLabel = field.value === null ? null : formatValue(field.value);
  const options = stops
    .map(({ index, value }) => ({ index, value, label: formatValue(value) }))
    .filter(
      (stop) =>
        showsThirdStops || stop.index % STEPS_PER_STOP === 0 || stop.label === selectedLabel,
    );
  const selectedValue = options.find((stop) => stop.label === selectedLabel)?.value;

  return (
    <ChipGrid
      label={label}
      columnCount={isNarrow ? 4 : 5}
      options={options}
      selectedValues={[selectedValue]}
      onPress={(value) => field.onChange(value === selectedValue ? null : value)}
    />
  );
}
