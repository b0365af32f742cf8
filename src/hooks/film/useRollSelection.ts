import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import type { RollFilters } from '../../domain/rolls/filterRollGroups';
import type { Roll } from '../../domain/rolls/roll';
import { selectRollGroups } from '../../store/filmSelectors';
import { useAppSelector } from '../../store/hooks';
import { toggleItem } from '../../utils/collections';

export interface RollSelection {
  /** The id of the first roll of each selected card. */
  cardIds: readonly string[];
  /** Every roll of the selected cards. */
  rolls: readonly Roll[];
  toggleCard: (roll: Roll) => void;
  clearSelection: () => void;
}

/** The selection ends when `filters` change, so that an action never includes a hidden card. */
export function useRollSelection(filters: RollFilters): RollSelection {
  const { playHaptic } = useServices();
  const groups = useAppSelector(selectRollGroups);
  const [cardIds, setCardIds] = useState<readonly string[]>([]);
  const [selectionFilters, setSelectionFilters] = useState(filters);

  if (filters !== selectionFilters) {
    setSelectionFilters(filters);
    setCardIds([]);
  }

  const rolls = useMemo(
    () =>
      cardIds.length === 0 ? [] : groups.filter((group) => cardIds.includes(group[0].id)).flat(),
    [cardIds, groups],
  );
  const isSelecting = rolls.length > 0;

  const toggleCard = useCallback(
    (roll: Roll) => {
      playHaptic('selection');
      setCardIds((currentIds) => toggleItem(currentIds, roll.id));
    },
    [playHaptic],
  );

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setCardIds([]);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return { cardIds, rolls, toggleCard, clearSelection: () => setCardIds([]) };
}
