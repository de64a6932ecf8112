import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { LabeledGroup } from '../../components/common/GroupLabel';
import { NumberTile } from '../../components/common/IconTile';
import { RowGroup } from '../../components/common/RowGroup';
import { formatPoints } from '../../components/theaters/formatPoints';
import { countRelatedReports } from '../../domain/events/groupStories';
import type { Contribution } from '../../domain/theaters/riskBreakdown';
import { CATEGORY_SYMBOLS } from '../../theme/symbols';
import type { WorldEvent } from '../../types/event.types';
import { EventRow } from '../common/EventRow';

interface ContributionRowProps {
  event: WorldEvent;
  relatedCount: number;
  points: number;
}

const ContributionRow = memo(
  ({ points, ...rowProps }: ContributionRowProps) => {
    const { t } = useTranslation();
    return (
      <EventRow
        {...rowProps}
        leadingLabel={t('theaters.breakdown.points', { count: points })}
        leading={
          <NumberTile
            value={formatPoints(points)}
            hue={CATEGORY_SYMBOLS[rowProps.event.category].hue}
          />
        }
      />
    );
  },
);

interface ContributionListProps {
  contributions: readonly Contribution[];
}

export const ContributionList = ({ contributions }: ContributionListProps) => {
  const { t } = useTranslation();
  return (
    <LabeledGroup title={t('theaters.contributions')}>
      <RowGroup>
        {contributions.map(({ story, weight }) => (
          <ContributionRow
            key={story.lead.storyId}
            event={story.lead}
            relatedCount={countRelatedReports(story)}
            points={Math.round(weight)}
          />
        ))}
      </RowGroup>
    </LabeledGroup>
  );
};
