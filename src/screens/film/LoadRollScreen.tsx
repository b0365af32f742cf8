import type { PropsWithChildren, ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppBar } from '../../components/common/AppBar';
import { AppButton } from '../../components/common/AppButton';
import { Screen } from '../../components/common/Screen';
import { CameraChoiceList } from '../../components/film/CameraChoiceList';
import { ShootingFields } from '../../components/film/fields/ShootingFields';
import { NoCameraState } from '../../components/film/NoCameraState';
import { RollCard } from '../../components/film/RollCard';
import { DateField } from '../../components/forms/DateField';
import { getGearName, type Gear } from '../../domain/gear/gear';
import type { Roll } from '../../domain/rolls/roll';
import { getStepDateRange } from '../../domain/rolls/stepDates';
import { listCassetteExposureCounts } from '../../domain/rolls/suggestExposureCount';
import { useCameraChoices } from '../../hooks/film/useCameraChoices';
import { useLoadRollForm } from '../../hooks/film/useLoadRollForm';
import type { StackScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectRollById, selectStock, selectToday } from '../../store/selectors';
import { MissingRecordScreen } from '../MissingRecordScreen';

/** `children` is the camera list. */
function LoadRollForm({
  roll,
  camera,
  children,
}: PropsWithChildren<{ roll: Roll; camera: Gear }>): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const stock = useAppSelector((state) => selectStock(state, roll.stockId));
  const { form, submitForm, isSaving } = useLoadRollForm(roll, camera);

  return (
    <FormProvider {...form}>
      <Screen
        isScrollable
        header={<AppBar title={t('film.load.title')} />}
        footer={
          <AppButton
            label={t('film.load.submit', { camera: getGearName(camera) })}
            isLoading={isSaving}
            onPress={submitForm}
          />
        }
      >
        <RollCard roll={roll} isStatic />
        {children}
        <ShootingFields
          boxIso={stock.iso}
          cameraId={camera.id}
          savedLensId={null}
          exposurePresets={listCassetteExposureCounts(camera.format)}
        />
        <DateField
          name="date"
          label={t('film.fields.loadedAt')}
          {...getStepDateRange(roll, 'loaded', today)}
        />
      </Screen>
    </FormProvider>
  );
}

function LoadRoll({ roll, cameraId }: { roll: Roll; cameraId?: string }): ReactNode {
  const { t } = useTranslation();
  const cameraChoices = useCameraChoices(roll, 'LoadRoll', cameraId);

  if (!cameraChoices.selectedChoice) {
    return (
      <Screen header={<AppBar title={t('film.load.title')} />}>
        <NoCameraState
          message={t('film.load.noCameraMessage')}
          onAddCamera={cameraChoices.addCamera}
        />
      </Screen>
    );
  }
  return (
    <LoadRollForm roll={roll} camera={cameraChoices.selectedChoice.camera}>
      <CameraChoiceList {...cameraChoices} />
    </LoadRollForm>
  );
}

export function LoadRollScreen({ route }: StackScreenProps<'LoadRoll'>): ReactNode {
  const roll = useAppSelector((state) => selectRollById(state, route.params.rollId));
  return roll ? <LoadRoll roll={roll} cameraId={route.params.cameraId} /> : <MissingRecordScreen />;
}
