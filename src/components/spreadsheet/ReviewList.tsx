import { useMemo, useState, type ReactNode } from 'react';

import type { FilmName } from '../../domain/spreadsheet/importTypes';
import type {
  ReviewEntry,
  ReviewSection,
  ReviewSectionName,
} from '../../domain/spreadsheet/reviewSections';
import type { SpreadsheetReview } from '../../hooks/spreadsheet/useSpreadsheetReview';
import { toggleItem } from '../../utils/collections';
import { CardList } from '../common/CardList';
import { InvalidRowCard } from './InvalidRowCard';
import { ReviewNotices } from './ReviewNotices';
import { ReviewRowCard } from './ReviewRowCard';
import { ReviewSectionHeader } from './ReviewSectionHeader';
import { SkippedRowCard } from './SkippedRowCard';

type ListItem = ReviewSection | ReviewEntry;

interface ReviewListProps {
  review: SpreadsheetReview;
  onChangeMatch: (film: FilmName) => void;
}

export function ReviewList({ review, onChangeMatch }: ReviewListProps): ReactNode {
  const [collapsedNames, setCollapsedNames] = useState<ReviewSectionName[]>([]);
  const items = useMemo(
    () =>
      review.sections.flatMap<ListItem>((section) =>
        collapsedNames.includes(section.name) ? [section] : [section, ...section.entries],
      ),
    [collapsedNames, review.sections],
  );

  function renderItem(item: ListItem): ReactNode {
    if ('entries' in item) {
      return (
        <ReviewSectionHeader
          section={item}
          review={review}
          isCollapsed={collapsedNames.includes(item.name)}
          onToggle={() => setCollapsedNames(toggleItem(collapsedNames, item.name))}
        />
      );
    }
    switch (item.type) {
      case 'film':
        return <ReviewRowCard row={item.row} onPress={() => onChangeMatch(item.row.source.film)} />;
      case 'errors':
        return <InvalidRowCard errors={item.errors} />;
      case 'skipped':
        return <SkippedRowCard row={item.row} />;
    }
  }

  return (
    <CardList
      items={items}
      getKey={(item) => ('entries' in item ? item.name : item.key)}
      getItemType={(item) => ('entries' in item ? 'header' : item.type)}
      renderItem={renderItem}
      ListHeaderComponent={<ReviewNotices review={review} />}
    />
  );
}
