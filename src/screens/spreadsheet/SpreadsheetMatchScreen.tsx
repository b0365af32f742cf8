import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';

import { AppBar } from '../../components/common/AppBar';
import { Screen } from '../../components/common/Screen';
import { StockPicker } from '../../components/film/StockPicker';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import type { StockChoice } from '../../domain/spreadsheet/importReview';
import { formatFilmName, getFilmKey } from '../../domain/spreadsheet/stocks/customStockNames';
import { suggestQuery } from '../../domain/spreadsheet/stocks/suggestQuery';
import type { StackScreenProps } from '../../navigation/types';
import { useAppTheme } from '../../styles/theme';

export function SpreadsheetMatchScreen({
  navigation,
  route,
}: StackScreenProps<'SpreadsheetMatch'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { film, choices } = route.params;
  const initialQuery = suggestQuery(film);

  function applyChoice(choice: StockChoice): void {
    navigation.popTo('SpreadsheetImport', { choices: { ...choices, [getFilmKey(film)]: choice } });
  }

  function chooseCustomStock(query: string): void {
    const isTypedName = query !== '' && query !== initialQuery;
    const typedFilm = { brand: '', model: query.slice(0, MAX_NAME_LENGTH).trim(), iso: film.iso };
    applyChoice({ customFilm: isTypedName ? typedFilm : film });
  }

  return (
    <Screen
      header={
        <AppBar title={t('spreadsheet.match.title')}>
          <Text variant="bodyMedium" numberOfLines={2} style={{ color: colors.appBarLabel }}>
            {t('spreadsheet.match.scope', { name: formatFilmName(film) })}
          </Text>
        </AppBar>
      }
    >
      <StockPicker
        initialQuery={initialQuery}
        onSelect={(stockId) => applyChoice({ stockId })}
        onCreateCustom={chooseCustomStock}
      />
    </Screen>
  );
}
