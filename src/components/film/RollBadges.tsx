import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getExpiryStatus } from '../../domain/rolls/expiry';
import type { Roll } from '../../domain/rolls/roll';
import { useFormatters } from '../../hooks/useFormatters';
import { formatPushPull } from '../../i18n/filmText';
import { useAppSelector } from '../../store/hooks';
import {
  selectExpiryWindow,
  selectFrameCount,
  selectStock,
  selectToday,
} from '../../store/selectors';
import { countDaysBetween, getCalendarDate, getMonthOfDate } from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { Badge } from '../common/Badge';

function ExpiryBadge({ expiry }: { expiry: string }): ReactNode {
  const { t } = useTranslation();
  const expiryWindow = useAppSelector(selectExpiryWindow);
  const month = getMonthOfDate(expiry);

  switch (getExpiryStatus(expiry, expiryWindow)) {
    case 'fresh':
      return <Badge label={t('film.expiry.fresh', { month })} />;
    case 'expired':
      return <Badge tone="error" label={t('film.expiry.expired', { month })} />;
    case 'expiring': {
      const count = countDaysBetween(expiryWindow.today, expiry);
      const label = count === 0 ? t('film.expiry.today') : t('film.expiry.daysLeft', { count });
      return <Badge tone="warning" label={label} />;
    }
  }
}

function StageBadge({ roll }: { roll: Roll }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectToday);
  const frameCount = useAppSelector((state) => selectFrameCount(state, roll.id));
  const stageName = t(`stages.${roll.stage}`);

  function describeProgress(): string | null {
    if (frameCount > 0) return `${frameCount}/${roll.exposures}`;
    const count = roll.loadedAt ? countDaysBetween(getCalendarDate(roll.loadedAt), today) : 0;
    return count > 0 ? t('common.dayCount', { count }) : null;
  }

  switch (roll.stage) {
    case 'in_stock':
      return <Badge label={stageName} />;
    case 'loaded':
      return <Badge tone="primary" label={joinFacts([stageName, describeProgress()])} />;
    case 'finished':
      return <Badge label={stageName} />;
    case 'developed':
      return <Badge tone="success" label={joinFacts([stageName, formatDate(roll.developedAt)])} />;
  }
}

/** The stage, then the expiry of an in-stock roll, or the push or pull of a used one. */
export function RollBadges({ roll }: { roll: Roll }): ReactNode {
  const { t } = useTranslation();
  const boxIso = useAppSelector((state) => selectStock(state, roll.stockId).iso);
  const pushPull = formatPushPull(t, boxIso, roll.exposureIndex);
  return (
    <>
      <StageBadge roll={roll} />
      {roll.stage === 'in_stock' && roll.expiry !== null && <ExpiryBadge expiry={roll.expiry} />}
      {pushPull !== null && <Badge label={pushPull} />}
    </>
  );
}
