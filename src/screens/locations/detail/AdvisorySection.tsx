import { AppText } from '../../../components/common/AppText';
import { Footnote } from '../../../components/common/Footnote';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/common/Section';
import { AdvisoryLevelBars } from '../../../components/locations/AdvisoryLevelBars';
import { useFormatters } from '../../../contexts/FormattersContext';
import { useTranslation } from '../../../contexts/TranslationContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLinks } from '../../../hooks/useLinks';
import {
  selectAdvisoryChanges,
  selectAllAdvisories,
  selectCountryAdvisories,
} from '../../../store/selectors/advisorySelectors';
import { selectNow } from '../../../store/selectors/runtimeSelectors';
import { selectSourceHealth } from '../../../store/selectors/sourceSelectors';
import type { TravelAdvisory } from '../../../types/advisory.types';

type IssuerCode = TravelAdvisory['issuerCode'];

const ISSUER_CODES: readonly IssuerCode[] = ['US', 'CA'];
const SOURCE_IDS: Record<IssuerCode, string> = {
  US: 'us-advisories',
  CA: 'canada-advisories',
};

const AdvisoryRow = ({ advisory }: { advisory: TravelAdvisory }) => {
  const { issuerCode, countryCode, areaName, level } = advisory;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { openUrl } = useLinks();
  const now = useAppSelector(selectNow);
  const change = useAppSelector(selectAdvisoryChanges).find(
    other =>
      other.issuerCode === issuerCode &&
      other.countryCode === countryCode &&
      other.areaName === areaName,
  );
  const isCurrent = useAppSelector(state => {
    const health = selectSourceHealth(state, SOURCE_IDS[issuerCode]);
    return health?.isEnabled && health.state === 'ok';
  });
  const warnings = [
    advisory.hasRegionalAdvisory && t('hazards.advisories.regional'),
    change && formatters.formatPreviousAdvisory(change),
    !isCurrent && t('locations.advice.outdated'),
  ].filter(warning => typeof warning === 'string');

  return (
    <ListRow
      role="link"
      leading={<AdvisoryLevelBars level={level} />}
      title={formatters.formatAdvisory(advisory)}
      subtitle={
        <>
          <AppText variant="caption" color="secondaryText">
            {formatters.formatAdvisoryByline(advisory, now)}
          </AppText>
          {warnings.map(warning => (
            <AppText key={warning} variant="caption" color="amber">
              {warning}
            </AppText>
          ))}
        </>
      }
      trailing={<Icon name="open-in-new" size={18} />}
      onPress={() => openUrl(advisory.url)}
    />
  );
};

/** A missing entry is unknown advice, never the lowest level. */
const UnknownAdvisoryRow = ({ issuerCode }: { issuerCode: IssuerCode }) => {
  const { t } = useTranslation();
  const { formatCountry } = useFormatters();
  const navigation = useAppNavigation();
  const isDownloaded = useAppSelector(selectAllAdvisories).some(
    advisory => advisory.issuerCode === issuerCode,
  );
  return (
    <ListRow
      symbol={{ icon: 'help', hue: 'slate' }}
      title={t('locations.advice.unknown')}
      subtitle={t(
        isDownloaded
          ? 'locations.advice.notListed'
          : 'locations.advice.notDownloaded',
        { issuer: formatCountry(issuerCode) },
      )}
      onPress={() =>
        navigation.navigate('SourceDetail', {
          sourceId: SOURCE_IDS[issuerCode],
        })
      }
    />
  );
};

export const AdvisorySection = ({ countryCode }: { countryCode: string }) => {
  const { t } = useTranslation();
  const advisories = useAppSelector(state =>
    selectCountryAdvisories(state, countryCode),
  );
  // A government issues no advice about its own country.
  const missingIssuerCodes = ISSUER_CODES.filter(
    code =>
      code !== countryCode &&
      advisories.every(({ issuerCode }) => issuerCode !== code),
  );
  return (
    <Section title={t('locations.sections.advice')}>
      <RowGroup>
        {advisories.map(advisory => (
          <AdvisoryRow
            key={`${advisory.issuerCode}:${advisory.areaName}`}
            advisory={advisory}
          />
        ))}
        {missingIssuerCodes.map(code => (
          <UnknownAdvisoryRow key={code} issuerCode={code} />
        ))}
      </RowGroup>
      <Footnote
        icon="information-outline"
        text={t('locations.advice.footnote')}
      />
    </Section>
  );
};
