import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IdentificationSheet } from '../../components/scan/IdentificationSheet';
import { ScanScreen } from '../../components/scan/ScanScreen';
import { useFilmIdentification } from '../../hooks/scan/useFilmIdentification';
import type { StackScreenProps } from '../../navigation/types';

export function IdentifyFilmScreen({ navigation }: StackScreenProps<'IdentifyFilm'>): ReactNode {
  const { scanner, identification, clearIdentification } = useFilmIdentification();
  // The sheet mounts again on return, which restarts the double-tap guard of its backdrop.
  const isFocused = useIsFocused();

  return (
    <ScanScreen tool="identify" scanner={scanner}>
      {identification && isFocused && (
        <IdentificationSheet
          identification={identification}
          onChooseStock={(stockId) =>
            navigation.navigate('AddRoll', { stockId, ...identification.details })
          }
          onCreateStock={() => navigation.navigate('CustomStockForm', identification.details)}
          onDismiss={clearIdentification}
        />
      )}
    </ScanScreen>
  );
}
