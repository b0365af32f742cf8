import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ISO_STOPS } from '../../domain/exposure/exposureScales';
import { splitIntoChunks } from '../../utils/collections';
import { BottomSheet } from '../common/BottomSheet';
import { ChoiceChips } from '../common/ChoiceChips';

const COLUMN_COUNT = 5;
const ISO_ROWS = splitIntoChunks(
  ISO_STOPS.map(({ label }) => ({ label, value: Number(label) })),
  COLUMN_COUNT,
);

interface IsoSheetProps {
  iso: number;
  onChange: (iso: number) => void;
  onDismiss: () => void;
}

export function IsoSheet({ iso, onChange, onDismiss }: IsoSheetProps): ReactNode {
  const { t } = useTranslation();

  function selectIso(selectedIso: number): void {
    onDismiss();
    onChange(selectedIso);
  }

  return (
    <BottomSheet title={t('meter.filmSpeed')} onDismiss={onDismiss}>
      {ISO_ROWS.map((options, rowIndex) => (
        <ChoiceChips
          key={rowIndex}
          layout="fill"
          options={options}
          selectedValues={[iso]}
          onPress={selectIso}
        />
      ))}
    </BottomSheet>
  );
}
