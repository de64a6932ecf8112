import { AppText } from '../../components/common/AppText';
import { Footnote } from '../../components/common/Footnote';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import { BreakdownCard } from '../../components/theaters/BreakdownCard';
import { DeploymentList } from '../../components/theaters/DeploymentList';
import { formatFindings } from '../../components/theaters/formatFindings';
import { TheaterFigures } from '../../components/theaters/TheaterFigures';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { createCountryRef } from '../../domain/locations/locationRefs';
import { useAppNavigation, useOpenFeed } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLinks } from '../../hooks/useLinks';
import { selectSourceHealth } from '../../store/selectors/sourceSelectors';
import type { TheaterDetail } from '../../store/selectors/theaterDetailSelectors';
import { formatGroupCounts } from '../brief/formatSummary';
import { DeferredContent } from '../common/DeferredContent';
import { StoryList } from '../common/StoryList';
import { CoverageNotice } from '../coverage/CoverageNotice';
import { LocationRow } from '../locations/LocationRow';
import { StoryMiniMap } from '../map/StoryMiniMap';
import { TheaterChokepoints } from '../markets/TheaterChokepoints';
import { ContributionList } from './ContributionList';

interface SectionProps {
  detail: TheaterDetail;
}

const SeriousStories = ({ detail }: SectionProps) => {
  const { t } = useTranslation();
  const openFeed = useOpenFeed();
  const link = {
    label: t('common.seeAll'),
    onPress: () =>
      openFeed({ regionId: detail.theater.id, isSeriousOnly: true }),
  };
  return (
    <Section title={t('theaters.mostSerious')} link={link}>
      <StoryList stories={detail.seriousStories} />
    </Section>
  );
};

const LatestStories = ({ detail }: SectionProps) => {
  const { t } = useTranslation();
  const openFeed = useOpenFeed();
  const link = {
    label: t('common.seeAll'),
    onPress: () => openFeed({ regionId: detail.theater.id }),
  };
  return (
    <Section title={t('theaters.latest')} link={link}>
      <StoryList stories={detail.latestStories} />
    </Section>
  );
};

const Countries = ({ detail }: SectionProps) => {
  const { t } = useTranslation();
  return (
    <Section title={t('theaters.lists.countries')}>
      <RowGroup>
        {detail.countries.map(
          group =>
            group.countryCode !== null && (
              <LocationRow
                key={group.countryCode}
                location={createCountryRef(group.countryCode)}
                subtitle={formatGroupCounts(group, t)}
              />
            ),
        )}
      </RowGroup>
    </Section>
  );
};

const Breakdown = ({ detail }: SectionProps) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const { theater, assessment, breakdown, contributions } = detail;
  const link = {
    label: t('theaters.method.title'),
    onPress: () => navigation.navigate('ScoringMethod'),
  };
  return (
    <>
      <Section title={t('theaters.breakdown.title')} link={link}>
        {assessment.context.length > 0 && (
          <AppText variant="secondary" color="secondaryText">
            {formatFindings(assessment.context, t, formatters)}
          </AppText>
        )}
        <BreakdownCard theater={theater} breakdown={breakdown} />
      </Section>
      {contributions.length > 0 && (
        <ContributionList contributions={contributions} />
      )}
    </>
  );
};

export const TheaterSections = ({ detail }: SectionProps) => {
  const { t } = useTranslation();
  const { openUrl } = useLinks();
  const { theater } = detail;
  const isTrackerCurrent = useAppSelector(
    state => selectSourceHealth(state, 'usni')?.state === 'ok',
  );
  return (
    <>
      <TheaterFigures theater={theater} />
      <CoverageNotice coverage={theater.coverage} />
      {detail.seriousStories.length > 0 && <SeriousStories detail={detail} />}
      <DeferredContent>
        {detail.latestStories.length > 0 && <LatestStories detail={detail} />}
        <Section title={t('theaters.map.title')}>
          <StoryMiniMap
            stories={detail.stories}
            area={theater.bounds}
            name={t(`common.theaters.${theater.id}`)}
          />
        </Section>
        <TheaterChokepoints theaterId={theater.id} />
        {detail.countries[0]?.countryCode && <Countries detail={detail} />}
        <Section title={t('theaters.deployments.title')}>
          <DeploymentList
            deployments={detail.deployments}
            evaluatedAt={theater.updatedAt}
            onOpenSource={openUrl}
          />
          {!isTrackerCurrent && (
            <Footnote
              icon="clock-alert-outline"
              text={t('theaters.deployments.trackerUnavailable')}
            />
          )}
        </Section>
        <Breakdown detail={detail} />
      </DeferredContent>
    </>
  );
};
