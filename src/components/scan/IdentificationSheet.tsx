import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Identification } from '../../hooks/scan/useFilmIdentification';
import { radius, spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppButton } from '../common/AppButton';
import { Badge } from '../common/Badge';
import { BottomSheet } from '../common/BottomSheet';
import { Columns } from '../common/Columns';
import { DecorativeIcon } from '../common/DecorativeIcon';
import { SecondaryText } from '../common/SecondaryText';
import { StockCard } from '../film/StockCard';
import { Illustration } from '../illustrations/Illustration';

interface IdentificationSheetProps {
  identification: Identification;
  onChooseStock: (stockId: string) => void;
  onCreateStock: () => void;
  onDismiss: () => void;
}

/** The candidates for a photographed box, or the offer of a custom stock when there are none. */
export function IdentificationSheet({
  identification: { candidates, details },
  onChooseStock,
  onCreateStock,
  onDismiss,
}: IdentificationSheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { format, expiryMonth } = details;
  const hasCandidates = candidates.length > 0;

  const footer = (
    <Columns>
      <AppButton variant="outlined" label={t('scan.identify.tryAgain')} onPress={onDismiss} />
      <AppButton
        variant={hasCandidates ? 'outlined' : 'contained'}
        label={t('scan.identify.customStock')}
        onPress={onCreateStock}
      />
    </Columns>
  );

  return (
    <BottomSheet
      title={t(hasCandidates ? 'scan.identify.matchTitle' : 'scan.identify.noMatchTitle')}
      footer={footer}
      onDismiss={onDismiss}
    >
      {(format || expiryMonth) && (
        <View style={styles.details}>
          <SecondaryText>{t('scan.identify.details')}</SecondaryText>
          {format && <Badge tone="primary" label={t(`filmFormats.${format}`)} />}
          {expiryMonth && (
            <Badge tone="primary" label={t('scan.identify.expiry', { expiryMonth })} />
          )}
        </View>
      )}
      {hasCandidates ? (
        <View style={styles.candidates}>
          {candidates.map((stock) => (
            <View key={stock.id} style={[styles.candidate, { borderColor: colors.outlineVariant }]}>
              <StockCard
                stock={stock}
                trailing={<DecorativeIcon name="chevron-right" />}
                onPress={() => onChooseStock(stock.id)}
              />
            </View>
          ))}
        </View>
      ) : (
        <View style={styles.noMatch}>
          <Illustration name="scan" size={112} />
          <SecondaryText variant="bodyMedium" style={styles.message}>
            {t('scan.identify.noMatchMessage')}
          </SecondaryText>
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  candidates: { gap: spacing.sm },
  candidate: { borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  noMatch: { alignItems: 'center', gap: spacing.md },
  message: { textAlign: 'center', maxWidth: 320 },
});
