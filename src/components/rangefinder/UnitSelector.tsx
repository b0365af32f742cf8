import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DistanceUnit } from '../../domain/rangefinder/lengths';
import { SegmentedControl } from '../common/SegmentedControl';

interface UnitSelectorProps {
  unit: DistanceUnit;
  onChange: (unit: DistanceUnit) => void;
}

export function UnitSelector({ unit, onChange }: UnitSelectorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <SegmentedControl
        label={t('rangefinder.unitLabel')}
        options={[
          { value: 'm', label: t('rangefinder.units.m') },
          { value: 'ft', label: t('rangefinder.units.ft') },
        ]}
        value={unit}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
});
