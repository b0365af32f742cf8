import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectGearSuggestions } from '../../store/gearSelectors';
import { useAppSelector } from '../../store/hooks';
import { Columns } from '../common/Columns';
import { CLEARABLE_DATE_FIELD_WIDTH, DateField } from '../forms/DateField';
import { PriceField } from '../forms/PriceField';
import { TextField } from '../forms/TextField';

export function GearPurchaseFields(): ReactNode {
  const { t } = useTranslation();
  const { channels } = useAppSelector(selectGearSuggestions);
  return (
    <>
      <Columns minColumnWidth={CLEARABLE_DATE_FIELD_WIDTH}>
        <PriceField name="purchasePriceCents" label={t('gear.fields.purchasePrice')} />
        <DateField name="purchasedAt" label={t('gear.fields.purchasedAt')} isClearable />
      </Columns>
      <TextField
        name="channel"
        label={t('gear.fields.channel')}
        placeholder={t('gear.form.channelPlaceholder')}
        suggestions={channels}
      />
    </>
  );
}
