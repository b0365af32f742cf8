import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SpreadsheetSource } from '../../hooks/spreadsheet/useSpreadsheetSource';
import { AppBar } from '../common/AppBar';
import { AppButton } from '../common/AppButton';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ImportIntroduction } from './ImportIntroduction';

/** Asks for cells or a file, and explains why the previous one was refused. */
export function SourceStep({ source }: { source: SpreadsheetSource }): ReactNode {
  const { t } = useTranslation();
  const error = source.content && 'cause' in source.content ? source.content : null;

  return (
    <Screen
      isScrollable={!error}
      header={<AppBar title={t('spreadsheet.start.title')} leading="close" />}
      footer={
        <>
          <AppButton
            icon="content-paste"
            label={t('spreadsheet.start.paste')}
            isLoading={source.isPasting}
            onPress={source.pasteCells}
          />
          <AppButton
            variant="text"
            icon="file-table-outline"
            label={t('spreadsheet.start.pick')}
            isLoading={source.isPicking}
            onPress={source.pickFile}
          />
        </>
      }
    >
      {error ? (
        <EmptyState
          illustration="error"
          title={t(`spreadsheet.fileErrors.${error.cause}.title`, { ...error })}
          message={t(`spreadsheet.fileErrors.${error.cause}.message`)}
        />
      ) : (
        <ImportIntroduction />
      )}
    </Screen>
  );
}
