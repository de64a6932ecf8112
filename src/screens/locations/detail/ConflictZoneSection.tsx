import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/common/Section';
import { formatZoneName } from '../../../components/maps/useFeatureTitle';
import { useTranslation } from '../../../contexts/TranslationContext';
import { listCountryZones } from '../../../domain/map/conflictZones';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { LAYER_SYMBOLS } from '../../../theme/mapSymbols';

export const ConflictZoneSection = ({
  countryCode,
}: {
  countryCode: string;
}) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const zones = listCountryZones(countryCode);
  if (zones.length === 0) {
    return null;
  }
  return (
    <Section title={t('common.layers.conflictZones')}>
      <RowGroup>
        {zones.map(zone => (
          <ListRow
            key={zone.id}
            symbol={LAYER_SYMBOLS.conflictZones}
            title={formatZoneName(zone, t)}
            subtitle={t(
              zone.details.isWar
                ? 'locations.zones.warSince'
                : 'locations.zones.conflictSince',
              { year: zone.details.startYear },
            )}
            onPress={() =>
              navigation.push('FeatureDetail', { featureId: zone.id })
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
};
