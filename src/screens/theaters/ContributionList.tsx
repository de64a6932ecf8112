import { memo } from 'react';
import { LabeledGroup } from '../../components/common/GroupLabel';
import { NumberTile } from '../../components/common/IconTile';
import { RowGroup } from '../../components/common/RowGroup';
import { formatPoints } from '../../components/theaters/formatPoints';
import { useTranslation } from '../../contexts/TranslationContext';
import type { Contribution } from '../../domain/theaters/riskBreakdown';
import { CATEGORY_SYMBOLS } from '../../theme/symbols';
import { StoryRow } from '../common/StoryRow';

const ContributionRow = memo(({ story, points }: Contribution) => {
  const { t } = useTranslation();
  return (
    <StoryRow
      story={story}
      leadingLabel={t('theaters.breakdown.points', { count: points })}
      leading={
        <NumberTile
          value={formatPoints(points)}
          hue={CATEGORY_SYMBOLS[story.lead.category].hue}
        />
      }
    />
  );
});

interface ContributionListProps {
  contributions: readonly Contribution[];
}

export const ContributionList = ({ contributions }: ContributionListProps) => {
  const { t } = useTranslation();
  return (
    <LabeledGroup title={t('theaters.contributions')}>
      <RowGroup>
        {contributions.map(contribution => (
          <ContributionRow key={contribution.story.id} {...contribution} />
        ))}
      </RowGroup>
    </LabeledGroup>
  );
};
