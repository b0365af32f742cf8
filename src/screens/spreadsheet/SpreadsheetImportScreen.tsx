import type { ReactNode } from 'react';

import { ReviewStep } from '../../components/spreadsheet/ReviewStep';
import { SourceStep } from '../../components/spreadsheet/SourceStep';
import { useSpreadsheetSource } from '../../hooks/spreadsheet/useSpreadsheetSource';
import type { StackScreenProps } from '../../navigation/types';

export function SpreadsheetImportScreen({
  navigation,
  route,
}: StackScreenProps<'SpreadsheetImport'>): ReactNode {
  const source = useSpreadsheetSource();
  const choices = route.params?.choices;

  if (!source.content || 'cause' in source.content) return <SourceStep source={source} />;
  return (
    <ReviewStep
      spreadsheet={source.content}
      choices={choices}
      onChangeMatch={(film) => navigation.navigate('SpreadsheetMatch', { film, choices })}
      onStartOver={source.clearContent}
    />
  );
}
