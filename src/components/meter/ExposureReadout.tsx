import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Priority } from '../../domain/exposure/equivalentExposures';
import { formatAperture, formatShutter } from '../../domain/exposure/exposureScales';
import { formatEv } from '../../domain/exposure/meterReading';
import type { Exposure } from '../../hooks/meter/useExposure';
import { spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { ReadoutFigure } from '../camera/ReadoutFigure';

const FORMATTERS = { aperture: formatAperture, shutter: formatShutter };

/** The fixed setting, the computed one in the accent color, and the EV. */
export function ExposureReadout({ exposure }: { exposure: Exposure }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { priority, fixedStop, solution, ev100 } = exposure;

  function formatSetting(setting: Priority): string | null {
    if (setting === priority) return FORMATTERS[setting](fixedStop.value);
    if (!solution) return null;
    return solution.status === 'inRange'
      ? FORMATTERS[setting](solution[setting].value)
      : t(`meter.${solution.status}`);
  }

  return (
    <View style={styles.row}>
      {(['aperture', 'shutter'] as const).map((setting) => (
        <ReadoutFigure
          key={setting}
          label={t(`meter.${setting}`)}
          value={formatSetting(setting)}
          color={setting === priority ? colors.onSurface : colors.accent}
          style={styles[setting]}
        />
      ))}
      <ReadoutFigure
        label={t('meter.ev100')}
        value={ev100 === null ? null : formatEv(ev100)}
        color={colors.onSurfaceVariant}
        style={styles.ev}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.lg },
  aperture: { minWidth: '29%' },
  shutter: { flexGrow: 1 },
  ev: { flexShrink: 1, alignItems: 'flex-end' },
});
