import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraScreen } from '../../components/camera/CameraScreen';
import { MeasurementLayout } from '../../components/camera/MeasurementLayout';
import { Viewfinder } from '../../components/camera/Viewfinder';
import { Badge } from '../../components/common/Badge';
import { Columns } from '../../components/common/Columns';
import { EmptyState } from '../../components/common/EmptyState';
import { DistancePanel } from '../../components/rangefinder/DistancePanel';
import { FreezeButton } from '../../components/rangefinder/FreezeButton';
import { FrozenImage } from '../../components/rangefinder/FrozenImage';
import { HandlePair } from '../../components/rangefinder/HandlePair';
import { RangefinderMessage } from '../../components/rangefinder/RangefinderMessage';
import { UnitSelector } from '../../components/rangefinder/UnitSelector';
import { formatDistance } from '../../domain/rangefinder/lengths';
import { useRangefinder } from '../../hooks/rangefinder/useRangefinder';
import { usePreference } from '../../hooks/usePreference';
import type { StackScreenProps } from '../../navigation/types';

export function RangefinderScreen({ navigation }: StackScreenProps<'Rangefinder'>): ReactNode {
  const { t } = useTranslation();
  const [unit, setUnit] = usePreference('distanceUnit');
  const rangefinder = useRangefinder();
  const { camera, focalLength, frozenFrame, distanceMeters } = rangefinder;
  const title = t('tools.hub.Rangefinder.title');
  const distanceText =
    distanceMeters === null ? null : `${formatDistance(distanceMeters, unit)} ${unit}`;

  if (focalLength.status === 'unavailable') {
    return (
      <CameraScreen title={title}>
        <EmptyState
          illustration="gear"
          title={t('rangefinder.unavailable.title')}
          message={t('rangefinder.unavailable.message')}
          action={{ label: t('rangefinder.unavailable.action'), onPress: navigation.goBack }}
        />
      </CameraScreen>
    );
  }

  return (
    <CameraScreen
      title={title}
      footer={
        <Columns>
          <UnitSelector unit={unit} onChange={setUnit} />
          <FreezeButton rangefinder={rangefinder} />
        </Columns>
      }
    >
      <MeasurementLayout
        viewfinder={
          <Viewfinder
            camera={camera}
            imageOverlay={frozenFrame.photo && <FrozenImage photo={frozenFrame.photo} />}
          >
            <HandlePair
              rangefinder={rangefinder}
              valueText={
                rangefinder.isSubjectTooSmall ? t('rangefinder.tooSmall') : (distanceText ?? '')
              }
            />
          </Viewfinder>
        }
        topOverlay={frozenFrame.photo && <Badge tone="primary" label={t('rangefinder.frozen')} />}
        bottomOverlay={camera.isReady && <RangefinderMessage rangefinder={rangefinder} />}
      >
        <DistancePanel
          distanceText={distanceText}
          heightMeters={rangefinder.heightMeters}
          unit={unit}
          onHeightChange={rangefinder.setHeightMeters}
        />
      </MeasurementLayout>
    </CameraScreen>
  );
}
