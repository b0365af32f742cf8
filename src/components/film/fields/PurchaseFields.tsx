import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';

import { MAX_QUANTITY_PER_SAVE } from '../../../domain/limits';
import type { PurchaseFormValues } from '../../../domain/rolls/rollForms';
import type { Stock } from '../../../domain/stocks/stock';
import { useRollFormResults } from '../../../hooks/film/useRollFormResults';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { formatFilmType, formatProcess } from '../../../i18n/filmText';
import type { RollFormRoute } from '../../../navigation/routes/filmRoutes';
import type { StackScreenProps } from '../../../navigation/types';
import { MIN_TOUCH_SIZE } from '../../../styles/metrics';
import { joinFacts } from '../../../utils/text';
import { AppButton } from '../../common/AppButton';
import { Columns } from '../../common/Columns';
import { CLEARABLE_DATE_FIELD_WIDTH, DateField } from '../../forms/DateField';
import { PriceField } from '../../forms/PriceField';
import { StepperField } from '../../forms/StepperField';
import { StockCard } from '../StockCard';
import { ExpiryField } from './ExpiryField';
import { FormatField } from './FormatField';
import { StorageField } from './StorageField';

const ROLL_PACK_SIZES = [3, 5, 10];
const SHEET_BOX_SIZES = [10, 25, 50];

interface PurchaseFieldsProps {
  route: StackScreenProps<RollFormRoute>['route'];
  stock: Stock;
  priceHint?: string | null;
  maxPurchaseDate?: string;
}

/** The fields that Add film and Edit share. Only Add film has a quantity. */
export function PurchaseFields({
  route,
  stock,
  priceHint,
  maxPurchaseDate,
}: PurchaseFieldsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSheetFilm = useWatch<PurchaseFormValues>({ name: 'format' }) === 'sheet';
  const returnTo = route.name;
  const isNarrow = useIsNarrowScreen();
  const changeStock = (): void => navigation.navigate('FilmPicker', { returnTo });
  useRollFormResults(stock, route.params.expiryMonth);

  return (
    <>
      <StockCard
        stock={stock}
        subtitle={joinFacts([formatFilmType(t, stock), formatProcess(t, stock)])}
        action={
          isNarrow ? (
            <IconButton
              icon="swap-horizontal"
              accessibilityLabel={t('common.change')}
              onPress={changeStock}
              style={styles.changeButton}
            />
          ) : (
            <AppButton variant="text" label={t('common.change')} onPress={changeStock} />
          )
        }
      />
      <FormatField stock={stock} />
      <Columns>
        {route.name === 'AddRoll' && (
          <StepperField
            name="quantity"
            label={t('film.fields.quantity')}
            max={MAX_QUANTITY_PER_SAVE}
            presets={isSheetFilm ? SHEET_BOX_SIZES : ROLL_PACK_SIZES}
          />
        )}
        <PriceField
          name="unitPriceCents"
          label={t(isSheetFilm ? 'film.fields.sheetPrice' : 'film.fields.rollPrice')}
          hint={priceHint}
        />
      </Columns>
      <Columns minColumnWidth={CLEARABLE_DATE_FIELD_WIDTH}>
        <DateField
          name="purchasedAt"
          label={t('film.fields.purchasedAt')}
          maxDate={maxPurchaseDate}
          isClearable
        />
        <ExpiryField onScan={() => navigation.navigate('ExpiryScan', { returnTo })} />
      </Columns>
      <StorageField />
    </>
  );
}

const styles = StyleSheet.create({
  changeButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, margin: 0 },
});
