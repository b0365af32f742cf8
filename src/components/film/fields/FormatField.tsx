import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FILM_FORMATS } from '../../../domain/formats';
import type { PurchaseFormValues } from '../../../domain/rolls/rollForms';
import type { Stock } from '../../../domain/stocks/stock';
import { SegmentedControl } from '../../common/SegmentedControl';
import { Field } from '../../forms/Field';

/** Offers the formats of `stock`, "other", and the format that the form opened with. */
export function FormatField({ stock }: { stock: Stock }): ReactNode {
  const { t } = useTranslation();
  const { field, formState } = useController<PurchaseFormValues, 'format'>({ name: 'format' });
  const offeredFormats = [...stock.formats, 'other', formState.defaultValues?.format];
  const options = FILM_FORMATS.filter((format) => offeredFormats.includes(format)).map((value) => ({
    value,
    label: t(`filmFormats.${value}`),
  }));

  return (
    <Field label={t('film.fields.format')}>
      <SegmentedControl
        label={t('film.fields.format')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
