import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScanScreen } from '../../components/scan/ScanScreen';
import { useServices } from '../../context/ServicesContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { parseExpiryMonth } from '../../domain/recognition/parseExpiryMonth';
import { useTextScanner } from '../../hooks/scan/useTextScanner';
import type { StackScreenProps } from '../../navigation/types';

export function ExpiryScanScreen({ navigation, route }: StackScreenProps<'ExpiryScan'>): ReactNode {
  const { t } = useTranslation();
  const { getNow, playHaptic } = useServices();
  const showSnackbar = useShowSnackbar();

  const returnToForm = (): void => {
    // The snackbar stays visible after this screen closes.
    if (navigation.isFocused()) navigation.goBack();
  };

  const reportNoDate = (): void => {
    playHaptic('error');
    showSnackbar(t('scan.expiry.notFound'), [
      { label: t('scan.expiry.enterManually'), onPress: returnToForm },
    ]);
  };

  const fillExpiry = (lines: string[]): void => {
    const expiryMonth = parseExpiryMonth(lines, getNow());
    if (!expiryMonth) {
      reportNoDate();
      return;
    }
    playHaptic('success');
    showSnackbar(t('scan.expiry.found', { expiryMonth }));
    navigation.dispatch(
      StackActions.popTo(route.params.returnTo, { expiryMonth }, { merge: true }),
    );
  };

  const scanner = useTextScanner({ onLines: fillExpiry, onError: reportNoDate });
  return <ScanScreen tool="expiry" scanner={scanner} />;
}
