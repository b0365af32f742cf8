import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppBar } from '../../components/common/AppBar';
import { Screen } from '../../components/common/Screen';
import { AddRollFooter } from '../../components/film/AddRollFooter';
import { PurchaseFields } from '../../components/film/fields/PurchaseFields';
import type { Stock } from '../../domain/stocks/stock';
import { useAddRollForm } from '../../hooks/film/useAddRollForm';
import { useFormatters } from '../../hooks/useFormatters';
import type { StackScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectStocksById } from '../../store/selectors';
import { MissingRecordScreen } from '../MissingRecordScreen';

type AddRollProps = StackScreenProps<'AddRoll'>;

function AddRollForm({ route, stock }: AddRollProps & { stock: Stock }): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { form, lastPriceCents, ...submit } = useAddRollForm(stock, route.params.format);
  const priceHint =
    lastPriceCents === null ? null : t('film.add.lastPaid', { price: formatPrice(lastPriceCents) });

  return (
    <FormProvider {...form}>
      <Screen
        isScrollable
        header={<AppBar title={t('film.add.title')} />}
        footer={<AddRollFooter {...submit} />}
      >
        <PurchaseFields route={route} stock={stock} priceHint={priceHint} />
      </Screen>
    </FormProvider>
  );
}

export function AddRollScreen(props: AddRollProps): ReactNode {
  const stock = useAppSelector(selectStocksById).get(props.route.params.stockId);
  return stock ? <AddRollForm {...props} stock={stock} /> : <MissingRecordScreen />;
}
