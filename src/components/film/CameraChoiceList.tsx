import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getGearName } from '../../domain/gear/gear';
import type { CameraChoice } from '../../domain/rolls/rankCameras';
import { getShortStockName } from '../../domain/stocks/stock';
import type { CameraChoices } from '../../hooks/film/useCameraChoices';
import { formatGearFacts } from '../../i18n/gearText';
import { useAppSelector } from '../../store/hooks';
import { selectStock } from '../../store/selectors';
import { spacing } from '../../styles/metrics';
import { AppButton } from '../common/AppButton';
import { Badge } from '../common/Badge';
import { ItemCard } from '../common/ItemCard';
import { Notice } from '../common/Notice';
import { SelectionMark } from '../common/SelectionMark';
import { GearCover } from '../covers/GearCover';
import { Field } from '../forms/Field';

const INITIAL_CAMERA_COUNT = 3;

interface CameraChoiceCardProps {
  choice: CameraChoice;
  isSelected: boolean;
  onPress: () => void;
}

function CameraChoiceCard({ choice, isSelected, onPress }: CameraChoiceCardProps): ReactNode {
  const { camera, loadedRoll, isFormatMismatch } = choice;
  const { t } = useTranslation();
  const loadedStock = useAppSelector(
    (state) => loadedRoll && selectStock(state, loadedRoll.stockId),
  );

  return (
    <>
      <ItemCard
        role="radio"
        aria-checked={isSelected}
        isSelected={isSelected}
        cover={<GearCover gear={camera} size={44} />}
        title={getGearName(camera)}
        subtitle={formatGearFacts(t, camera)}
        badges={
          loadedStock && (
            <Badge
              tone="primary"
              label={t('film.load.holds', { name: getShortStockName(loadedStock) })}
            />
          )
        }
        trailing={<SelectionMark isSelected={isSelected} />}
        onPress={onPress}
      />
      {isSelected && loadedStock && (
        <Notice tone="warning" message={t('film.load.holdsWarning', { name: loadedStock.name })} />
      )}
      {isSelected && isFormatMismatch && (
        <Notice tone="warning" message={t('film.load.formatWarning')} />
      )}
    </>
  );
}

/** Shows the best ranked cameras and the selected one, and the others on request. */
export function CameraChoiceList({
  choices,
  selectedChoice,
  selectCamera,
  addCamera,
}: CameraChoices): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleChoices = choices.filter(
    (choice, index) => isExpanded || index < INITIAL_CAMERA_COUNT || choice === selectedChoice,
  );

  return (
    <Field label={t('film.fields.camera')}>
      <View role="radiogroup" style={styles.list}>
        {visibleChoices.map((choice) => (
          <CameraChoiceCard
            key={choice.camera.id}
            choice={choice}
            isSelected={choice === selectedChoice}
            onPress={() => {
              selectCamera(choice.camera.id);
              setIsExpanded(false);
            }}
          />
        ))}
      </View>
      <View style={styles.actions}>
        <AppButton
          variant="text"
          icon="plus"
          label={t('film.load.addCamera')}
          onPress={addCamera}
        />
        {visibleChoices.length < choices.length && (
          <AppButton
            variant="text"
            label={t('film.load.showAll', { total: choices.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: -spacing.md,
  },
});
