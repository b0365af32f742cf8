import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_EXPOSURE_COUNT } from '../../../domain/limits';
import type { ShootingFormValues } from '../../../domain/rolls/rollForms';
import { formatPushPull } from '../../../i18n/filmText';
import { parseWholeNumber } from '../../../utils/numbers';
import { Columns } from '../../common/Columns';
import { StepperField } from '../../forms/StepperField';
import { TextField } from '../../forms/TextField';
import { LensField } from './LensField';

interface ShootingFieldsProps {
  boxIso: number | null;
  cameraId: string | null;
  savedLensId: string | null;
  exposurePresets?: readonly number[];
}

/** The fields that Load and Edit share. */
export function ShootingFields({
  boxIso,
  exposurePresets,
  ...lensProps
}: ShootingFieldsProps): ReactNode {
  const { t } = useTranslation();
  const shotIsoText = useWatch<ShootingFormValues, 'exposureIndex'>({ name: 'exposureIndex' });
  const pushPull = formatPushPull(t, boxIso, parseWholeNumber(shotIsoText));

  return (
    <>
      <Columns>
        <StepperField
          name="exposures"
          label={t('film.fields.exposures')}
          max={MAX_EXPOSURE_COUNT}
          presets={exposurePresets}
        />
        <TextField
          name="exposureIndex"
          label={t('film.fields.exposureIndex')}
          inputMode="numeric"
          placeholder={String(boxIso ?? '')}
          hint={boxIso === null ? null : (pushPull ?? t('film.boxSpeed'))}
        />
      </Columns>
      <LensField {...lensProps} />
    </>
  );
}
