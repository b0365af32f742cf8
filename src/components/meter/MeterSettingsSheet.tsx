import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MeterSource } from '../../domain/exposure/meterReading';
import type { Metering } from '../../hooks/meter/useMetering';
import { usePreference } from '../../hooks/usePreference';
import { AppButton } from '../common/AppButton';
import { BottomSheet } from '../common/BottomSheet';
import { SegmentedControl } from '../common/SegmentedControl';
import { Field } from '../forms/Field';
import { EvStepper } from './EvStepper';

interface MeterSettingsSheetProps {
  metering: Metering;
  onDismiss: () => void;
}

export function MeterSettingsSheet({ metering, onDismiss }: MeterSettingsSheetProps): ReactNode {
  const { t } = useTranslation();
  const [usesFullStops, setUsesFullStops] = usePreference('meterUsesFullStops');
  const [calibrationEv, setCalibrationEv] = usePreference('meterCalibrationEv');
  const sources: MeterSource[] = metering.incident.isAvailable
    ? ['reflected', 'incident', 'scene']
    : ['reflected', 'scene'];

  return (
    <BottomSheet
      title={t('meter.settings')}
      footer={<AppButton label={t('common.done')} onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      <Field label={t('meter.sourceLabel')} hint={t(`meter.sourceHints.${metering.source}`)}>
        <SegmentedControl
          label={t('meter.sourceLabel')}
          options={sources.map((value) => ({ value, label: t(`meter.sources.${value}`) }))}
          value={metering.source}
          onChange={metering.setSource}
        />
      </Field>
      <Field label={t('meter.steps')} hint={t('meter.stepsHint')}>
        <SegmentedControl
          label={t('meter.steps')}
          options={[
            { value: false, label: t('meter.thirdStops') },
            { value: true, label: t('meter.fullStops') },
          ]}
          value={usesFullStops}
          onChange={setUsesFullStops}
        />
      </Field>
      <Field label={t('meter.calibration')} hint={t('meter.calibrationHint')}>
        <EvStepper
          label={t('meter.calibration')}
          offsetEv={calibrationEv}
          onChange={setCalibrationEv}
        />
      </Field>
    </BottomSheet>
  );
}
