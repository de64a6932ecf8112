import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Footnote } from '../../../components/common/Footnote';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/common/Section';
import {
  formatPosture,
  formatRiskScore,
  getPostureHue,
} from '../../../components/theaters/formatPosture';
import { useFormatters } from '../../../contexts/FormattersContext';
import { useTranslation } from '../../../contexts/TranslationContext';
import type { LocationDetail } from '../../../domain/locations/buildLocationDetail';
import { listLocalFeeds } from '../../../domain/locations/localFeeds';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectTheater } from '../../../store/selectors/theaterSelectors';
import { spacing } from '../../../theme/metrics';
import type { TheaterId } from '../../../types/theater.types';
import { LocalFeedRow } from '../../settings/LocalFeedRow';

const TheaterRow = ({ theaterId }: { theaterId: TheaterId }) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const theater = useAppSelector(state => selectTheater(state, theaterId));
  return (
    <ListRow
      symbol={{ icon: 'radar', hue: getPostureHue(theater) }}
      title={t('locations.theater.title', {
        name: t(`common.theaters.${theaterId}`),
      })}
      subtitle={
        theater
          ? t('locations.theater.status', {
              posture: formatPosture(theater, t),
              score: formatRiskScore(theater),
            })
          : t('common.noData')
      }
      onPress={() => navigation.push('TheaterDetail', { theaterId })}
    />
  );
};

/** Who reports on a location, which local feeds are on offer, and which theaters contain it. */
export const CoverageSection = ({ detail }: { detail: LocationDetail }) => {
  const { location, publisherCount, theaterIds } = detail;
  const { t } = useTranslation();
  const { formatSentences } = useFormatters();
  const navigation = useAppNavigation();
  const localFeeds = listLocalFeeds(location.countryCode);
  const statement = formatSentences([
    publisherCount === 0
      ? t('locations.coverage.noPublishers')
      : t('locations.coverage.publishers', { count: publisherCount }),
    t('locations.coverage.caveat'),
  ]);

  return (
    <Section title={t('locations.sections.coverage')}>
      <RowGroup>
        <AppText
          variant="secondary"
          color="secondaryText"
          style={styles.statement}
        >
          {statement}
        </AppText>
        {localFeeds.map(({ id }) => (
          <LocalFeedRow key={id} sourceId={id} />
        ))}
        <ListRow
          symbol={{ icon: 'plus', hue: 'blue' }}
          title={t('locations.coverage.addFeed')}
          subtitle={t('locations.coverage.addFeedHint')}
          onPress={() => navigation.navigate('AddFeed')}
        />
        {theaterIds.map(theaterId => (
          <TheaterRow key={theaterId} theaterId={theaterId} />
        ))}
      </RowGroup>
      {localFeeds.length > 0 && (
        <Footnote
          icon="shield-lock-outline"
          text={t('locations.coverage.localFeedRisk')}
        />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  statement: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
