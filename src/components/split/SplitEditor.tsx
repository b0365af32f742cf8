import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSplitEditor } from '../../hooks/split/useSplitEditor';
import type { SplitSource } from '../../services/images/openSplitSource';
import { AppBar } from '../common/AppBar';
import { AppButton } from '../common/AppButton';
import { Columns } from '../common/Columns';
import { Screen } from '../common/Screen';
import { CutPreview } from './CutPreview';
import { PieceCountNotice } from './PieceCountNotice';
import { PieceGrid } from './PieceGrid';
import { SaveProgress } from './SaveProgress';
import { SplitOptionFields } from './SplitOptionFields';

interface SplitEditorProps {
  source: SplitSource;
  /** Whether the picker is open for another image. */
  isPicking: boolean;
  onChooseImage: () => void;
}

export function SplitEditor({ source, isPicking, onChooseImage }: SplitEditorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useSplitEditor(source);
  const { options, rects, saveStatus, savedCount } = editor;
  const unsavedCount = rects.length - savedCount;

  function getSaveLabel(): string {
    if (saveStatus === 'saving') return t('split.saving');
    if (rects.length === 0) return t('common.save');
    return t(savedCount > 0 ? 'split.saveRemaining' : 'split.savePieces', { unsavedCount });
  }

  const footer = (
    <>
      <PieceCountNotice options={options} fittingCount={rects.length} />
      {saveStatus !== 'idle' && (
        <SaveProgress status={saveStatus} savedCount={savedCount} pieceCount={rects.length} />
      )}
      <Columns>
        <AppButton
          variant="outlined"
          label={t('split.newImage')}
          isLoading={isPicking}
          isDisabled={editor.isExporting}
          onPress={onChooseImage}
        />
        {saveStatus === 'saved' ? (
          <AppButton label={t('common.done')} onPress={navigation.goBack} />
        ) : (
          <AppButton
            label={getSaveLabel()}
            isDisabled={unsavedCount === 0 || editor.isExporting || isPicking}
            onPress={editor.savePieces}
          />
        )}
      </Columns>
    </>
  );

  return (
    <Screen header={<AppBar title={t('split.title')} />} footer={footer} isScrollable>
      <CutPreview source={source} rects={rects} />
      <SplitOptionFields options={options} onChange={editor.changeOptions} />
      {rects.length > 0 && (
        <PieceGrid
          source={source}
          rects={rects}
          savedCount={savedCount}
          onShare={editor.sharePiece}
        />
      )}
    </Screen>
  );
}
