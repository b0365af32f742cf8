import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatStopOffset } from '../../domain/exposure/exposureScales';
import { AppButton } from '../common/AppButton';
import { BottomSheet } from '../common/BottomSheet';
import { ChoiceChips } from '../common/ChoiceChips';
import { SecondaryText } from '../common/SecondaryText';
import { EvStepper } from './EvStepper';

const PRESETS = [-2, -1, 0, 1, 2].map((value) => ({ value, label: formatStopOffset(value) }));

interface CompensationSheetProps {
  compensationEv: number;
  onChange: (compensationEv: number) => void;
  onDismiss: () => void;
}

export function CompensationSheet({
  compensationEv,
  onChange,
  onDismiss,
}: CompensationSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={t('meter.compensation')}
      footer={<AppButton label={t('common.done')} onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      <SecondaryText variant="bodyMedium">{t('meter.compensationHint')}</SecondaryText>
      <EvStepper label={t('meter.compensation')} offsetEv={compensationEv} onChange={onChange} />
      <ChoiceChips
        layout="fill"
        options={PRESETS}
        selectedValues={[compensationEv]}
        onPress={onChange}
      />
    </BottomSheet>
  );
}
