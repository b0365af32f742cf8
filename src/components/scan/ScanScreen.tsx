import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, ThemeProvider } from 'react-native-paper';

import type { TextScanner } from '../../hooks/scan/useTextScanner';
import { COMPACT_FONT_SCALE, SCREEN_MARGIN, spacing } from '../../styles/metrics';
import { darkTheme } from '../../styles/theme';
import { CameraScreen } from '../camera/CameraScreen';
import { Viewfinder } from '../camera/Viewfinder';
import { AppButton } from '../common/AppButton';
import { Columns } from '../common/Columns';
import { SecondaryText } from '../common/SecondaryText';
import { ScanGuide } from './ScanGuide';
import { ScanProgress } from './ScanProgress';
import { TorchButton } from './TorchButton';

const GUIDE_ASPECT_RATIOS = { expiry: 2, identify: 4 / 3 };

interface ScanScreenProps extends PropsWithChildren {
  tool: keyof typeof GUIDE_ASPECT_RATIOS;
  scanner: TextScanner;
}

/** The camera screen of a tool that reads text. `children` are rendered in any permission state. */
export function ScanScreen({ tool, scanner, children }: ScanScreenProps): ReactNode {
  const { t } = useTranslation();
  const { camera, isScanning, scanWithCamera, scanPickedPhoto } = scanner;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const pickAction = { label: t('scan.choosePhoto'), onPress: scanPickedPhoto };
  const textProps = { maxFontSizeMultiplier: COMPACT_FONT_SCALE, style: styles.text };

  const footer = (
    <Columns>
      <AppButton variant="outlined" isDisabled={isScanning} {...pickAction} />
      <AppButton
        label={t('scan.takePhoto')}
        isDisabled={isScanning || !camera.isReady}
        onPress={scanWithCamera}
      />
    </Columns>
  );

  return (
    <ThemeProvider theme={darkTheme}>
      <CameraScreen title={t(`scan.${tool}.title`)} footer={footer} deniedAction={pickAction}>
        <Viewfinder camera={camera} isTorchOn={isTorchOn}>
          <ScanGuide aspectRatio={GUIDE_ASPECT_RATIOS[tool]} />
          <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
        </Viewfinder>
        <View style={styles.instructions}>
          {camera.status === 'unavailable' ? (
            <SecondaryText {...textProps}>{t('scan.usePhotoInstead')}</SecondaryText>
          ) : (
            <>
              <Text variant="titleMedium" {...textProps}>
                {t(`scan.${tool}.instruction`)}
              </Text>
              <SecondaryText {...textProps}>{t(`scan.${tool}.hint`)}</SecondaryText>
            </>
          )}
        </View>
      </CameraScreen>
      {isScanning && <ScanProgress />}
      {children}
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  instructions: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: SCREEN_MARGIN,
  },
  text: { textAlign: 'center', maxWidth: 300 },
});
