import { StackActions } from '@react-navigation/native';

import type { RollFormRoute } from '../../navigation/routes/filmRoutes';
import { useStackNavigation } from '../useStackNavigation';

/** Returns a function that passes a stock to the open form `returnTo`, or to a new Add film form. */
export function useChooseStock(returnTo: RollFormRoute | undefined): (stockId: string) => void {
  const navigation = useStackNavigation();
  return (stockId) => {
    if (returnTo) navigation.dispatch(StackActions.popTo(returnTo, { stockId }, { merge: true }));
    else navigation.navigate('AddRoll', { stockId });
  };
}
