import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectLabs } from '../../../store/filmSelectors';
import { useAppSelector } from '../../../store/hooks';
import { Columns } from '../../common/Columns';
import { PriceField } from '../../forms/PriceField';
import { TextField } from '../../forms/TextField';

/** The fields that Develop and Edit share. `children` appear beside the cost. */
export function LabFields({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const labs = useAppSelector(selectLabs);
  return (
    <>
      <TextField
        name="lab"
        label={t('film.fields.lab')}
        autoCapitalize="words"
        suggestions={labs}
      />
      <Columns>
        <PriceField name="devCostCents" label={t('film.fields.devCost')} />
        {children}
      </Columns>
      <TextField
        name="devNote"
        label={t('film.fields.devNote')}
        placeholder={t('film.develop.notePlaceholder')}
        multiline
      />
    </>
  );
}
