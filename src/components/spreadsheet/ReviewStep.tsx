import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StockChoices } from '../../domain/spreadsheet/importReview';
import type { FilmName } from '../../domain/spreadsheet/importTypes';
import { useImportSubmit } from '../../hooks/spreadsheet/useImportSubmit';
import { useSpreadsheetReview } from '../../hooks/spreadsheet/useSpreadsheetReview';
import type { Spreadsheet } from '../../hooks/spreadsheet/useSpreadsheetSource';
import { useFormatters } from '../../hooks/useFormatters';
import { formatRollsAndSheets } from '../../i18n/filmText';
import { AppBar } from '../common/AppBar';
import { AppButton } from '../common/AppButton';
import { KeyFigures, type KeyFigure } from '../common/KeyFigures';
import { Screen } from '../common/Screen';
import { ReviewList } from './ReviewList';

interface ReviewStepProps {
  spreadsheet: Spreadsheet;
  choices: StockChoices | undefined;
  onChangeMatch: (film: FilmName) => void;
  onStartOver: () => void;
}

export function ReviewStep({
  spreadsheet,
  choices,
  onChangeMatch,
  onStartOver,
}: ReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const review = useSpreadsheetReview(spreadsheet, choices);
  const { submitImport, isImporting } = useImportSubmit(choices !== undefined);

  const { summary, excludedRowCount, includedRows } = review;
  const items = formatRollsAndSheets(t, summary);
  const listNonZeroFigure = (label: string, count: number): KeyFigure[] =>
    count > 0 ? [{ label, value: String(count) }] : [];
  const figures = [
    { label: t('spreadsheet.review.rolls'), value: String(summary.rollCount) },
    ...listNonZeroFigure(t('spreadsheet.review.sheets'), summary.sheetCount),
    { label: t('spreadsheet.review.value'), value: formatPrice(summary.valueCents) },
    ...listNonZeroFigure(t('spreadsheet.review.leftOut'), excludedRowCount),
  ];

  return (
    <Screen
      header={
        <AppBar
          title={t('spreadsheet.review.title')}
          leading="close"
          actions={[
            { icon: 'restart', label: t('spreadsheet.review.startOver'), onPress: onStartOver },
          ]}
        >
          <KeyFigures figures={figures} />
        </AppBar>
      }
      footer={
        <AppButton
          label={
            items
              ? t('spreadsheet.review.import', { items })
              : t('spreadsheet.review.nothingToImport')
          }
          isDisabled={!items}
          isLoading={isImporting}
          onPress={() => submitImport(includedRows, t('spreadsheet.review.imported', { items }))}
        />
      }
    >
      <ReviewList review={review} onChangeMatch={onChangeMatch} />
    </Screen>
  );
}
