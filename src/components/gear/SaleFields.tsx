import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Gear } from '../../domain/gear/gear';
import type { SaleFormValues } from '../../domain/gear/gearForms';
import { computeGainCents, computeRecoveryPercent, formatPercent } from '../../domain/gear/resale';
import { useFormatters } from '../../hooks/useFormatters';
import { parseCents } from '../../utils/money';
import { Columns } from '../common/Columns';
import { SummaryBox } from '../common/SummaryBox';
import { DateField } from '../forms/DateField';
import { PriceField } from '../forms/PriceField';

type SaleFieldsProps = Pick<Gear, 'purchasePriceCents' | 'purchasedAt'>;

/** The price and date of a sale, and the recovery rate as the price is typed. */
export function SaleFields({ purchasePriceCents, purchasedAt }: SaleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const salePriceText = useWatch<SaleFormValues, 'salePriceCents'>({ name: 'salePriceCents' });
  const prices = { purchasePriceCents, salePriceCents: parseCents(salePriceText) };
  const paidHint = t('gear.sale.paidHint', { price: formatPrice(purchasePriceCents) });

  function describeGain(gainCents: number | null): string {
    if (purchasePriceCents === null) return t('gear.sale.needsPurchasePrice');
    if (gainCents === null) return t('gear.sale.needsSalePrice');
    if (gainCents === 0) return t('gear.sale.breakEven');
    const amount = formatPrice(Math.abs(gainCents));
    return t(gainCents > 0 ? 'gear.sale.gainOf' : 'gear.sale.lossOf', { amount });
  }

  return (
    <>
      <Columns>
        <PriceField
          name="salePriceCents"
          label={t('gear.fields.salePrice')}
          hint={purchasePriceCents === null ? null : paidHint}
        />
        <DateField name="soldAt" label={t('gear.fields.soldAt')} minDate={purchasedAt} />
      </Columns>
      <SummaryBox
        title={t('gear.recoveryRate')}
        caption={describeGain(computeGainCents(prices))}
        figure={formatPercent(computeRecoveryPercent(prices))}
      />
    </>
  );
}
