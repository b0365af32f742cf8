import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CAMERA_FORMATS } from '../../domain/formats';
import type { GearFormValues } from '../../domain/gear/gearForms';
import { selectGearSuggestions } from '../../store/gearSelectors';
import { useAppSelector } from '../../store/hooks';
import { Columns } from '../common/Columns';
import { SelectField } from '../forms/SelectField';
import { TextField } from '../forms/TextField';

export function IdentityFields(): ReactNode {
  const { t } = useTranslation();
  const { mounts } = useAppSelector(selectGearSuggestions);
  const type = useWatch<GearFormValues, 'type'>({ name: 'type' });

  return (
    <>
      <TextField name="brand" label={t('gear.fields.brand')} autoCapitalize="words" />
      <TextField name="name" label={t('gear.fields.name')} autoCapitalize="words" />
      <Columns>
        {type === 'camera' && (
          <SelectField
            name="format"
            label={t('gear.fields.format')}
            emptyLabel={t('common.notSet')}
            options={CAMERA_FORMATS.map((value) => ({ value, label: t(`gear.formats.${value}`) }))}
          />
        )}
        <TextField
          name="serialNumber"
          label={t('gear.fields.serialNumber')}
          autoCapitalize="characters"
        />
      </Columns>
      <TextField
        name="mount"
        label={t('gear.fields.mount')}
        autoCapitalize="words"
        suggestions={mounts}
      />
    </>
  );
}
