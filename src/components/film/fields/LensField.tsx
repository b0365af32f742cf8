import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getGearName } from '../../../domain/gear/gear';
import { findGearWithSameMount } from '../../../domain/gear/gearUsage';
import { useAppSelector } from '../../../store/hooks';
import { selectGear, selectGearById } from '../../../store/selectors';
import { SelectField } from '../../forms/SelectField';

interface LensFieldProps {
  cameraId: string | null;
  /** The stored lens, which stays available after it is sold. */
  savedLensId: string | null;
}

/** Offers the owned lenses, those with the camera's mount first. It is hidden without a lens. */
export function LensField({ cameraId, savedLensId }: LensFieldProps): ReactNode {
  const { t } = useTranslation();
  const gear = useAppSelector(selectGear);
  const camera = useAppSelector((state) => selectGearById(state, cameraId));
  const fittingLenses = new Set(camera && findGearWithSameMount(camera, gear));
  const options = gear
    .filter(({ id, type, status }) => type === 'lens' && (status === 'owned' || id === savedLensId))
    .sort((left, right) => Number(fittingLenses.has(right)) - Number(fittingLenses.has(left)))
    .map((lens) => ({ value: lens.id, label: getGearName(lens) }));
  if (options.length === 0) return null;

  return (
    <SelectField
      name="lensId"
      label={t('film.fields.lens')}
      options={options}
      emptyLabel={t('common.notSet')}
    />
  );
}
