import { memo } from 'react';
import {
  SectionList,
  StyleSheet,
  View,
  type SectionListRenderItem,
} from 'react-native';
import { Footnote } from '../../components/common/Footnote';
import { GroupLabel } from '../../components/common/GroupLabel';
import { CardSegment } from '../../components/common/CardSegment';
import { CHOKEPOINTS, REFERENCE_YEAR } from '../../config/chokepoints';
import {
  INSTRUMENTS,
  type InstrumentDefinition,
} from '../../config/instruments';
import { useTranslation } from '../../contexts/TranslationContext';
import {
  INSTRUMENT_GROUPS,
  SIGNAL_INSTRUMENTS,
} from '../../domain/markets/instrumentLists';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectHasCoinGeckoQuote } from '../../store/selectors/marketSelectors';
import { spacing } from '../../theme/metrics';
import { PullToRefresh } from '../common/PullToRefresh';
import { ScreenLayout } from '../common/ScreenLayout';
import { ChokepointList } from './ChokepointList';
import { InstrumentRow } from './InstrumentRow';
import { ProviderCredit } from './ProviderCredit';
import { QuoteFailureNotice } from './QuoteFailureNotice';
import { QuoteGroupLabel } from './QuoteGroupLabel';
import { SignalTiles } from './SignalTiles';

const SECTIONS = INSTRUMENT_GROUPS.map(({ group, instruments }) => ({
  key: group,
  data: instruments,
}));

type InstrumentSection = (typeof SECTIONS)[number];

interface SectionProps {
  section: InstrumentSection;
}

const ListHeader = memo(() => {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <QuoteFailureNotice instruments={INSTRUMENTS} />
      <View style={styles.group}>
        <QuoteGroupLabel
          title={t('markets.conflictSignals')}
          instruments={SIGNAL_INSTRUMENTS}
        />
        <SignalTiles groupInstruments={SIGNAL_INSTRUMENTS} />
      </View>
      <View style={styles.group}>
        <GroupLabel
          title={t('shipping.title')}
          detail={t('shipping.basis', { year: REFERENCE_YEAR })}
        />
        <ChokepointList definitions={CHOKEPOINTS} />
      </View>
    </View>
  );
});

const ListFooter = memo(() => {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      <Footnote icon="information-outline" text={t('markets.legend')} />
      <ProviderCredit sourceId="yahoo" />
    </View>
  );
});

const SectionHeader = memo(({ section }: SectionProps) => {
  const { t } = useTranslation();
  return (
    <View style={styles.sectionHeader}>
      <QuoteGroupLabel
        title={t(`markets.groups.${section.key}`)}
        instruments={section.data}
      />
    </View>
  );
});

const SectionCredit = memo(({ section }: SectionProps) =>
  useAppSelector(state => selectHasCoinGeckoQuote(state, section.data)) ? (
    <ProviderCredit sourceId="coingecko" />
  ) : null,
);

const renderSectionHeader = ({ section }: SectionProps) => (
  <SectionHeader section={section} />
);

const renderSectionFooter = ({ section }: SectionProps) => (
  <SectionCredit section={section} />
);

const renderRow: SectionListRenderItem<
  InstrumentDefinition,
  InstrumentSection
> = ({ item, index, section }) => (
  <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
    <InstrumentRow instrument={item} groupInstruments={section.data} />
  </CardSegment>
);

const getRowKey = ({ symbol }: InstrumentDefinition) => symbol;

export const MarketsScreen = () => {
  const { t } = useTranslation();
  return (
    <ScreenLayout title={t('common.tabs.Markets')}>
      <SectionList
        testID="markets-list"
        sections={SECTIONS}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        renderSectionHeader={renderSectionHeader}
        renderSectionFooter={renderSectionFooter}
        ListHeaderComponent={ListHeader}
        ListFooterComponent={ListFooter}
        refreshControl={<PullToRefresh />}
        // The header fills most of the screen, so the rows mount in small batches after it.
        initialNumToRender={2}
        maxToRenderPerBatch={5}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
      />
    </ScreenLayout>
  );
};

const GROUP_GAP = 20;

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { gap: GROUP_GAP },
  group: { gap: spacing.sm },
  sectionHeader: { paddingTop: GROUP_GAP, paddingBottom: spacing.sm },
  footer: { gap: spacing.md, paddingTop: GROUP_GAP },
});
