import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar } from '../../components/common/AppBar';
import { Screen } from '../../components/common/Screen';
import { StockPicker } from '../../components/film/StockPicker';
import { useChooseStock } from '../../hooks/film/useChooseStock';
import type { StackScreenProps } from '../../navigation/types';

export function FilmPickerScreen({ navigation, route }: StackScreenProps<'FilmPicker'>): ReactNode {
  const { t } = useTranslation();
  const returnTo = route.params?.returnTo;
  const chooseStock = useChooseStock(returnTo);
  const identifyAction = {
    icon: 'line-scan',
    label: t('film.identify'),
    onPress: () => navigation.navigate('IdentifyFilm'),
  };

  return (
    <Screen
      header={
        <AppBar
          title={t('film.picker.title')}
          leading="close"
          actions={returnTo ? [] : [identifyAction]}
        />
      }
    >
      <StockPicker
        onSelect={chooseStock}
        onCreateCustom={(initialName) =>
          navigation.navigate('CustomStockForm', { initialName, returnTo })
        }
        onShowDetails={(stockId) => navigation.navigate('CatalogEntry', { stockId, returnTo })}
      />
    </Screen>
  );
}
