import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAskChoice } from '../../context/DialogContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { findRollGroup } from '../../domain/rolls/groupRolls';
import type { Roll } from '../../domain/rolls/roll';
import { formatFilmCount } from '../../i18n/filmText';
import { useAppStore } from '../../store/hooks';
import { deleteRolls } from '../../store/rollThunks';
import { selectFrameCount, selectRolls, selectStock } from '../../store/selectors';
import { useActionRunner } from '../useActionRunner';

interface RollGroupActions {
  /** Edit and delete ask whether they apply to `roll` alone or to all rolls identical to it. */
  editRoll: (roll: Roll) => Promise<void>;
  deleteRoll: (roll: Roll, onDeleted?: () => void) => Promise<void>;
  deleteSelection: (rolls: readonly Roll[]) => Promise<void>;
}

interface Scope {
  value: readonly Roll[];
  label: string;
}

export function useRollGroupActions(): RollGroupActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dispatch, getState } = useAppStore();
  const askChoice = useAskChoice();
  const showSnackbar = useShowSnackbar();
  const { runAction } = useActionRunner();

  return useMemo<RollGroupActions>(() => {
    function listScopes(roll: Roll, action: 'edit' | 'delete'): Scope[] {
      const group = findRollGroup(selectRolls(getState()), roll);
      if (group.length === 1) return [{ value: group, label: t(`common.${action}`) }];
      return [
        { value: [roll], label: t(`film.${action}.one`) },
        { value: group, label: t(`film.${action}.all`, { total: group.length }) },
      ];
    }

    function describeLoss(rolls: readonly Roll[]): string {
      const count = rolls.reduce((sum, roll) => sum + selectFrameCount(getState(), roll.id), 0);
      return count > 0 ? t('film.delete.messageWithFrames', { count }) : t('film.delete.message');
    }

    function confirmDeletion(
      name: string,
      message: string,
      scopes: Scope[],
      onDeleted?: () => void,
    ): Promise<void> {
      return runAction(async () => {
        const choices = scopes.map((scope) => ({ ...scope, isDestructive: true }));
        const rolls = await askChoice({
          title: t('film.delete.title', { name }),
          message,
          choices,
        });
        if (!rolls) return;
        await dispatch(deleteRolls(rolls.map((roll) => roll.id)));
        onDeleted?.();
        showSnackbar(t('film.delete.done', { amount: formatFilmCount(t, rolls) }));
      });
    }

    return {
      async editRoll(roll) {
        const choices = listScopes(roll, 'edit');
        const rolls =
          choices.length === 1
            ? [roll]
            : await askChoice({
                title: t('film.edit.scopeTitle'),
                message: t('film.edit.scopeMessage'),
                choices,
              });
        if (rolls) navigation.navigate('EditRoll', { rollIds: rolls.map(({ id }) => id) });
      },
      deleteRoll(roll, onDeleted) {
        const { name } = selectStock(getState(), roll.stockId);
        return confirmDeletion(name, describeLoss([roll]), listScopes(roll, 'delete'), onDeleted);
      },
      deleteSelection(rolls) {
        const scopes = [{ value: rolls, label: t('common.delete') }];
        return confirmDeletion(formatFilmCount(t, rolls), describeLoss(rolls), scopes);
      },
    };
  }, [askChoice, dispatch, getState, navigation, runAction, showSnackbar, t]);
}
