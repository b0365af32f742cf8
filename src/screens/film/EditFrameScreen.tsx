import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppBar } from '../../components/common/AppBar';
import { AppButton } from '../../components/common/AppButton';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { LensField } from '../../components/film/fields/LensField';
import { TextField } from '../../components/forms/TextField';
import { FrameLoader } from '../../components/frames/FrameLoader';
import { StopField } from '../../components/frames/StopField';
import {
  APERTURE_STOPS,
  formatAperture,
  formatShutter,
  SHUTTER_STOPS,
} from '../../domain/exposure/exposureScales';
import type { Frame } from '../../domain/frames/frame';
import type { Roll } from '../../domain/rolls/roll';
import { useFrameForm } from '../../hooks/film/useFrameForm';
import type { StackScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectRollById } from '../../store/selectors';
import { MissingRecordScreen } from '../MissingRecordScreen';

function FrameForm({ roll, frame }: { roll: Roll; frame: Frame }): ReactNode {
  const { t } = useTranslation();
  const { form, submitForm, isSaving, requestDeletion } = useFrameForm(frame);
  const [showsThirdStops, setShowsThirdStops] = useState(false);

  return (
    <FormProvider {...form}>
      <Screen
        isScrollable
        header={
          <AppBar
            title={t('frames.frame', { frameNumber: frame.frameNumber })}
            actions={[
              { icon: 'trash-can-outline', label: t('common.delete'), onPress: requestDeletion },
            ]}
          />
        }
        footer={<AppButton label={t('common.save')} isLoading={isSaving} onPress={submitForm} />}
      >
        <TextField
          name="note"
          label={t('frames.note')}
          placeholder={t('frames.notePlaceholder')}
          multiline
        />
        <LensField cameraId={roll.cameraId} savedLensId={frame.lensId} />
        <SegmentedControl
          label={t('frames.stopSize')}
          options={[
            { value: false, label: t('frames.fullStops') },
            { value: true, label: t('frames.thirdStops') },
          ]}
          value={showsThirdStops}
          onChange={setShowsThirdStops}
        />
        <StopField
          name="fNumber"
          label={t('frames.aperture')}
          stops={APERTURE_STOPS}
          formatValue={formatAperture}
          showsThirdStops={showsThirdStops}
        />
        <StopField
          name="exposureSeconds"
          label={t('frames.shutter')}
          stops={[...SHUTTER_STOPS].reverse()}
          formatValue={formatShutter}
          showsThirdStops={showsThirdStops}
        />
      </Screen>
    </FormProvider>
  );
}

export function EditFrameScreen({ route }: StackScreenProps<'EditFrame'>): ReactNode {
  const { rollId, frameNumber } = route.params;
  const { t } = useTranslation();
  const roll = useAppSelector((state) => selectRollById(state, rollId));
  if (!roll) return <MissingRecordScreen />;

  return (
    <FrameLoader
      roll={roll}
      title={t('frames.frame', { frameNumber })}
      renderScreen={(frames) => {
        const frame = frames[frameNumber - 1];
        return frame ? <FrameForm roll={roll} frame={frame} /> : <MissingRecordScreen />;
      }}
    />
  );
}
