import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { GearFormValues } from '../../domain/gear/gearForms';
import { GEAR_TYPES, type GearType } from '../../domain/gear/gearType';
import { SegmentedControl } from '../common/SegmentedControl';
import { LoadedRollNotice } from './LoadedRollNotice';

export function TypeField({ gearId }: { gearId?: string }): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<GearFormValues>();
  const { field } = useController({ control, name: 'type' });

  function changeType(type: GearType): void {
    // A catalog model belongs to one type.
    if (type !== field.value) setValue('modelId', null);
    field.onChange(type);
  }

  return (
    <>
      <SegmentedControl
        label={t('gear.fields.type')}
        options={GEAR_TYPES.map((type) => ({ value: type, label: t(`gear.types.${type}`) }))}
        value={field.value}
        onChange={changeType}
      />
      {gearId !== undefined && field.value !== 'camera' && <LoadedRollNotice cameraId={gearId} />}
    </>
  );
}
