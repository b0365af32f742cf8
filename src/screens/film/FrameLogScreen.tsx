import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar } from '../../components/common/AppBar';
import { AppButton } from '../../components/common/AppButton';
import { CardList } from '../../components/common/CardList';
import { DoubleTapGuard } from '../../components/common/DoubleTapGuard';
import { EmptyState } from '../../components/common/EmptyState';
import { KeyFigures } from '../../components/common/KeyFigures';
import { Screen } from '../../components/common/Screen';
import { FrameCard } from '../../components/frames/FrameCard';
import { FrameLoader } from '../../components/frames/FrameLoader';
import { ExportCsvSheet } from '../../components/spreadsheet/ExportCsvSheet';
import type { Frame } from '../../domain/frames/frame';
import { canLogFrame } from '../../domain/frames/frameLog';
import type { Roll } from '../../domain/rolls/roll';
import { useFinishRoll } from '../../hooks/film/useFinishRoll';
import { useLogFrame } from '../../hooks/film/useLogFrame';
import type { StackScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectRollById, selectStock } from '../../store/selectors';
import { joinFacts } from '../../utils/text';
import { MissingRecordScreen } from '../MissingRecordScreen';

function NextFrameButton({ roll, frameCount }: { roll: Roll; frameCount: number }): ReactNode {
  const { t } = useTranslation();
  const logFrame = useLogFrame();
  const finishRoll = useFinishRoll();

  return (
    <DoubleTapGuard content={roll}>
      {canLogFrame(roll, frameCount) ? (
        <AppButton
          icon="plus"
          label={t('frames.log', { frameNumber: frameCount + 1 })}
          onPress={() => logFrame(roll.id)}
        />
      ) : (
        <AppButton
          icon="flag-checkered"
          label={t('film.stepActions.finished')}
          onPress={() => finishRoll(roll)}
        />
      )}
    </DoubleTapGuard>
  );
}

function FrameLog({ roll, frames }: { roll: Roll; frames: Frame[] }): ReactNode {
  const { t } = useTranslation();
  const stock = useAppSelector((state) => selectStock(state, roll.stockId));
  const [isExportOpen, setIsExportOpen] = useState(false);
  const footer = roll.stage === 'loaded' && (
    <NextFrameButton roll={roll} frameCount={frames.length} />
  );

  if (frames.length === 0) {
    return (
      <Screen header={<AppBar title={t('frames.title')} />} footer={footer}>
        <EmptyState
          illustration="frames"
          title={t('frames.emptyTitle')}
          message={t('frames.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <AppBar
          title={t('frames.title')}
          actions={[
            {
              icon: 'table-arrow-right',
              label: t('frames.export'),
              onPress: () => setIsExportOpen(true),
            },
          ]}
        >
          <KeyFigures
            figures={[
              {
                label: joinFacts([stock.name, roll.cameraName]),
                value: `${frames.length}/${roll.exposures}`,
              },
            ]}
          />
        </AppBar>
      }
      footer={footer}
    >
      <CardList
        items={[...frames].reverse()}
        getKey={(frame) => String(frame.frameNumber)}
        renderItem={(frame) => <FrameCard frame={frame} />}
        hasTopMargin
      />
      {isExportOpen && (
        <ExportCsvSheet
          csvExport={{ kind: 'frames', rollId: roll.id }}
          onDismiss={() => setIsExportOpen(false)}
        />
      )}
    </Screen>
  );
}

export function FrameLogScreen({ route }: StackScreenProps<'FrameLog'>): ReactNode {
  const { t } = useTranslation();
  const roll = useAppSelector((state) => selectRollById(state, route.params.rollId));
  if (!roll) return <MissingRecordScreen />;
  return (
    <FrameLoader
      roll={roll}
      title={t('frames.title')}
      renderScreen={(frames) => <FrameLog roll={roll} frames={frames} />}
    />
  );
}
