import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../context/DialogContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { getGearName, type Gear } from '../../domain/gear/gear';
import type { Roll } from '../../domain/rolls/roll';
import { getStock } from '../../domain/stocks/stock';
import { selectRollsInCamera } from '../../store/gearSelectors';
import { deleteGear, revertGearSale, sellGear } from '../../store/gearThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectStocksById } from '../../store/selectors';
import { useActionRunner } from '../useActionRunner';
import { useConfirmDeletion } from '../useConfirmDeletion';
import { useShowUndo } from '../useShowUndo';

interface GearActions {
  isSaleOpen: boolean;
  openSale: () => Promise<void>;
  closeSale: () => void;
  revertSale: () => Promise<void>;
  requestDeletion: () => Promise<void>;
}

export function useGearActions(gear: Gear, hasRolls: boolean): GearActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirmAction = useConfirm();
  const confirmDeletion = useConfirmDeletion();
  const showSnackbar = useShowSnackbar();
  const showUndo = useShowUndo();
  const { runAction } = useActionRunner();
  const stocksById = useAppSelector(selectStocksById);
  const [loadedRoll] = useAppSelector((state) => selectRollsInCamera(state, gear.id));
  const [isSaleOpen, setIsSaleOpen] = useState(false);
  const name = getGearName(gear);

  async function offerRollMove(roll: Roll, blockedAction: 'sell' | 'delete'): Promise<void> {
    const stock = getStock(stocksById, roll.stockId).name;
    const shouldMove = await confirmAction({
      title: t('gear.holdsRoll.title'),
      message: t(`gear.holdsRoll.${blockedAction}Message`, { name, stock }),
      confirmLabel: t('gear.holdsRoll.moveRoll'),
    });
    if (shouldMove) navigation.navigate('MoveRoll', { rollId: roll.id });
  }

  async function openSale(): Promise<void> {
    if (loadedRoll) await offerRollMove(loadedRoll, 'sell');
    else setIsSaleOpen(true);
  }

  function revertSale(): Promise<void> {
    const sale = { salePriceCents: gear.salePriceCents, soldAt: gear.soldAt };
    return runAction(async () => {
      await dispatch(revertGearSale(gear.id));
      showUndo(t('gear.sale.reverted', { name }), () => dispatch(sellGear(gear.id, sale)));
    });
  }

  async function requestDeletion(): Promise<void> {
    if (loadedRoll) return offerRollMove(loadedRoll, 'delete');
    const isConfirmed = await confirmDeletion(
      t('gear.detail.deleteTitle', { name }),
      t(hasRolls ? 'gear.detail.deleteWithRollsMessage' : 'gear.detail.deleteMessage'),
    );
    if (!isConfirmed) return;
    await runAction(async () => {
      await dispatch(deleteGear(gear.id));
      showSnackbar(t('gear.detail.deleted', { name }));
    });
  }

  return {
    isSaleOpen,
    openSale,
    closeSale: () => setIsSaleOpen(false),
    revertSale,
    requestDeletion,
  };
}
