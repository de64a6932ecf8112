import { useTranslation } from 'react-i18next';
import { Section } from '../../components/common/Section';
import { BreakdownCard } from '../../components/theaters/BreakdownCard';
import { DeploymentList } from '../../components/theaters/DeploymentList';
import { TheaterFigures } from '../../components/theaters/TheaterFigures';
import { TheaterMap } from '../../components/theaters/TheaterMap';
import { useAppNavigation, useOpenFeed } from '../../hooks/useAppNavigation';
import { useLinks } from '../../hooks/useLinks';
import type { TheaterDetail } from '../../store/selectors/theaterDetailSelectors';
import { StoryList } from '../common/StoryList';
import { ContributionList } from './ContributionList';
import { CollectionNotice } from './ScoreNotices';

export const TheaterSections = ({ detail }: { detail: TheaterDetail }) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openFeed = useOpenFeed();
  const { openUrl } = useLinks();
  const { theater, contributions, latestStories } = detail;
  return (
    <>
      <TheaterFigures theater={theater} />
      <CollectionNotice />
      <Section
        title={t('theaters.breakdown.title')}
        link={{
          label: t('theaters.method.title'),
          onPress: () => navigation.navigate('ScoringMethod'),
        }}
      >
        <BreakdownCard theater={theater} breakdown={detail.breakdown} />
      </Section>
      {contributions.length > 0 && (
        <ContributionList contributions={contributions} />
      )}
      <Section title={t('theaters.map.title')}>
        <TheaterMap theater={theater} events={detail.events} />
      </Section>
      <Section title={t('theaters.deployments.title')}>
        <DeploymentList
          deployments={detail.deployments}
          evaluatedAt={theater.updatedAt}
          onOpenSource={openUrl}
        />
      </Section>
      {latestStories.length > 0 && (
        <Section
          title={t('theaters.latest')}
          link={{
            label: t('common.seeAll'),
            onPress: () => openFeed({ regionId: theater.id }),
          }}
        >
          <StoryList stories={latestStories} />
        </Section>
      )}
    </>
  );
};
