import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { gearSchema, type Gear } from '../../domain/gear/gear';
import type { GearFormValues } from '../../domain/gear/gearForms';
import { priceTextSchema } from '../../domain/fieldSchemas';
import { useOwnedGearPreview } from '../../hooks/gear/useOwnedGearPreview';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { parseCents } from '../../utils/money';
import { SegmentedControl } from '../common/SegmentedControl';
import { SummaryBox } from '../common/SummaryBox';
import { Field } from '../forms/Field';
import { LoadedRollNotice } from './LoadedRollNotice';
import { SaleFields } from './SaleFields';

/** Owned or sold, followed by the cost of the collection or by the sale. */
export function StatusFields({ gearId }: { gearId?: string }): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const today = useAppSelector(selectToday);
  const { control, getValues, setValue } = useFormContext<GearFormValues>();
  const { field } = useController({ control, name: 'status' });
  const purchasedAt = useWatch({ control, name: 'purchasedAt' });
  const purchasePriceCents = parseCents(useWatch({ control, name: 'purchasePriceCents' }));
  const { ownedCount, ownedCostCents } = useOwnedGearPreview(gearId, purchasePriceCents);

  function changeStatus(status: Gear['status']): void {
    const { soldAt, salePriceCents } = getValues();
    if (status === 'sold' && soldAt === null) setValue('soldAt', today);
    // An invalid price in a hidden field would block the save without a visible error.
    if (status === 'owned' && !priceTextSchema.safeParse(salePriceCents).success) {
      setValue('salePriceCents', '', { shouldValidate: true });
    }
    field.onChange(status);
  }

  return (
    <>
      <Field label={t('gear.fields.status')}>
        <SegmentedControl
          label={t('gear.fields.status')}
          options={gearSchema.shape.status.options.map((status) => ({
            value: status,
            label: t(`gear.statuses.${status}`),
          }))}
          value={field.value}
          onChange={changeStatus}
        />
      </Field>
      {field.value === 'sold' ? (
        <>
          {gearId !== undefined && <LoadedRollNotice cameraId={gearId} />}
          <SaleFields purchasePriceCents={purchasePriceCents} purchasedAt={purchasedAt} />
        </>
      ) : (
        <SummaryBox
          title={t('gear.form.ownedCost')}
          caption={t('gear.form.ownedCount', { count: ownedCount })}
          figure={formatPrice(ownedCostCents)}
        />
      )}
    </>
  );
}
