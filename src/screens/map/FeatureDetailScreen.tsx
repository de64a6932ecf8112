import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import { StatusMessage } from '../../components/common/StatusMessage';
import { DetailHeader } from '../../components/events/DetailHeader';
import { ValueRow } from '../../components/common/ValueRow';
import { useTranslation } from '../../contexts/TranslationContext';
import { isBundledFeature } from '../../domain/map/featureKinds';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectMapFeature } from '../../store/selectors/mapSelectors';
import { LAYER_SYMBOLS } from '../../theme/mapSymbols';
import type { MapFeature } from '../../types/map.types';
import type { RootScreenProps } from '../../types/navigation.types';
import { OpenSourceBar } from '../common/OpenSourceBar';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { ShareButton } from '../common/ShareButton';
import { FeatureLocation } from './FeatureLocation';
import { RelatedStories } from './RelatedStories';
import { useFeatureDescription } from './useFeatureDescription';

const FeatureDetail = ({ feature }: { feature: MapFeature }) => {
  const { t } = useTranslation();
  const { title, byline, note, facts, caveats, buildShareMessage } =
    useFeatureDescription(feature);
  const { layer, url } = feature;

  return (
    <ScreenLayout
      title={t('map.detail.title')}
      actions={
        <ShareButton
          buildContent={() => ({ title, message: buildShareMessage() })}
        />
      }
    >
      <ScrollContent>
        <DetailHeader
          badges={
            <Badge
              {...LAYER_SYMBOLS[layer]}
              label={t(`common.layers.${layer}`)}
            />
          }
          title={title}
          byline={byline}
          summary={note}
        />
        <FeatureLocation feature={feature} />
        {isBundledFeature(feature) && <RelatedStories feature={feature} />}
        {facts.length > 0 && (
          <RowGroup>
            {facts.map(fact => (
              <ValueRow key={fact.label} {...fact} />
            ))}
          </RowGroup>
        )}
        <Section title={t('map.detail.about')}>
          {caveats.map(caveat => (
            <AppText key={caveat} variant="secondary" color="secondaryText">
              {caveat}
            </AppText>
          ))}
        </Section>
      </ScrollContent>
      {url !== null && <OpenSourceBar url={url} />}
    </ScreenLayout>
  );
};

/** The details of a map feature that has no feed item. */
export const FeatureDetailScreen = ({
  route,
  navigation,
}: RootScreenProps<'FeatureDetail'>) => {
  const { t } = useTranslation();
  const feature = useAppSelector(state =>
    selectMapFeature(state, route.params.featureId),
  );

  return feature ? (
    <FeatureDetail feature={feature} />
  ) : (
    <ScreenLayout title={t('map.detail.title')}>
      <StatusMessage
        icon="map-marker-off-outline"
        title={t('map.detail.missingTitle')}
        message={t('map.detail.missingMessage')}
        action={{
          label: t('map.detail.backToMap'),
          onPress: () => navigation.goBack(),
        }}
      />
    </ScreenLayout>
  );
};
