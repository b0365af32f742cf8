import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar } from '../../components/common/AppBar';
import { Screen } from '../../components/common/Screen';
import { RollBadges } from '../../components/film/RollBadges';
import { RollFacts } from '../../components/film/RollFacts';
import { RollLinks } from '../../components/film/RollLinks';
import { RollStepButtons } from '../../components/film/RollStepButtons';
import { RollTimeline } from '../../components/film/RollTimeline';
import { StockHeader } from '../../components/film/StockHeader';
import { FrameLogCard } from '../../components/frames/FrameLogCard';
import { findRollGroup } from '../../domain/rolls/groupRolls';
import type { Roll } from '../../domain/rolls/roll';
import { useRollGroupActions } from '../../hooks/film/useRollGroupActions';
import { formatFilmType, formatIso } from '../../i18n/filmText';
import type { StackScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectRollById, selectRolls, selectStock } from '../../store/selectors';
import { joinFacts } from '../../utils/text';
import { MissingRecordScreen } from '../MissingRecordScreen';

function RollAppBar({ roll }: { roll: Roll }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { editRoll, deleteRoll } = useRollGroupActions();
  const stock = useAppSelector((state) => selectStock(state, roll.stockId));
  const rolls = useAppSelector(selectRolls);

  return (
    <AppBar
      actions={[
        { icon: 'pencil-outline', label: t('common.edit'), onPress: () => editRoll(roll) },
        {
          icon: 'trash-can-outline',
          label: t('common.delete'),
          onPress: () => deleteRoll(roll, navigation.goBack),
        },
      ]}
    >
      <StockHeader
        stock={stock}
        count={findRollGroup(rolls, roll).length}
        facts={joinFacts([
          formatIso(stock.iso),
          t(`filmFormats.${roll.format}`),
          formatFilmType(t, stock),
        ])}
        badges={<RollBadges roll={roll} />}
      />
    </AppBar>
  );
}

export function RollDetailScreen({ route }: StackScreenProps<'RollDetail'>): ReactNode {
  const roll = useAppSelector((state) => selectRollById(state, route.params.rollId));
  if (!roll) return <MissingRecordScreen />;

  return (
    <Screen
      isScrollable
      header={<RollAppBar roll={roll} />}
      footer={<RollStepButtons roll={roll} />}
    >
      <FrameLogCard roll={roll} />
      <RollTimeline roll={roll} />
      <RollFacts roll={roll} />
      <RollLinks roll={roll} />
    </Screen>
  );
}
