import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ReviewSection } from '../../domain/spreadsheet/reviewSections';
import type { SpreadsheetReview } from '../../hooks/spreadsheet/useSpreadsheetReview';
import { spacing } from '../../styles/metrics';
import { Card } from '../common/Card';
import { CollapsibleHeader } from '../common/CollapsibleHeader';
import { ListRow } from '../common/ListRow';
import { SecondaryText } from '../common/SecondaryText';
import { SelectionMark } from '../common/SelectionMark';

interface ReviewSectionHeaderProps {
  section: ReviewSection;
  review: SpreadsheetReview;
  isCollapsed: boolean;
  onToggle: () => void;
}

/** A section's title, with the option or the hint that applies to its rows. */
export function ReviewSectionHeader({
  section: { name, entries },
  review: { options, changeOptions, recoverableRowCount },
  isCollapsed,
  onToggle,
}: ReviewSectionHeaderProps): ReactNode {
  const { t } = useTranslation();

  function renderOption(option: 'includesDuplicates' | 'omitsInvalidValues'): ReactNode {
    const isChecked = options[option] ?? false;
    return (
      <Card>
        <ListRow
          role="checkbox"
          aria-checked={isChecked}
          title={t(`spreadsheet.options.${option}.title`, { rowCount: recoverableRowCount })}
          description={t(`spreadsheet.options.${option}.hint`)}
          trailing={<SelectionMark isSelected={isChecked} />}
          onPress={() => changeOptions({ [option]: !isChecked })}
        />
      </Card>
    );
  }

  return (
    <>
      <CollapsibleHeader
        label={t(`spreadsheet.sections.${name}`)}
        count={entries.length}
        isCollapsed={isCollapsed}
        onToggle={onToggle}
      />
      {!isCollapsed && (
        <>
          {name === 'duplicate' && renderOption('includesDuplicates')}
          {name === 'invalid' && recoverableRowCount > 0 && renderOption('omitsInvalidValues')}
          {name === 'uncertain' && (
            <SecondaryText style={styles.hint}>
              {t('spreadsheet.review.uncertainHint')}
            </SecondaryText>
          )}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginHorizontal: spacing.xs },
});
