import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Dialog } from '../../../components/common/Dialog';
import { FilledButton } from '../../../components/common/FilledButton';
import { LabeledGroup } from '../../../components/common/GroupLabel';
import { RadioRow } from '../../../components/common/RadioRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { SearchField } from '../../../components/events/SearchField';
import { useFilterLabels } from '../../../components/events/useFilterLabels';
import { useTranslation } from '../../../contexts/TranslationContext';
import type { FeedRegionId } from '../../../types/feed.types';
import { useRegionOptions } from './useRegionOptions';

interface RegionDialogProps {
  selectedRegionId: FeedRegionId | null;
  onSelect(regionId: FeedRegionId | null): void;
  /** Also called after a selection. */
  onDismiss(): void;
}

export const RegionDialog = ({
  selectedRegionId,
  onSelect,
  onDismiss,
}: RegionDialogProps) => {
  const { t } = useTranslation();
  const { formatRegion } = useFilterLabels();
  const [searchText, setSearchText] = useState('');
  const { generalIds, countryIds, theaterIds } = useRegionOptions(
    searchText,
    selectedRegionId,
  );
  const optionCount = generalIds.length + countryIds.length + theaterIds.length;

  const handleSelect = (regionId: FeedRegionId | null) => {
    onSelect(regionId);
    onDismiss();
  };

  const renderOptions = (regionIds: (FeedRegionId | null)[]) => (
    <RowGroup>
      {regionIds.map(regionId => (
        <RadioRow
          key={regionId ?? 'all'}
          title={formatRegion(regionId)}
          isSelected={regionId === selectedRegionId}
          onPress={() => handleSelect(regionId)}
        />
      ))}
    </RowGroup>
  );

  return (
    <Dialog
      title={t('feed.filters.region')}
      onDismiss={onDismiss}
      buttons={
        <FilledButton
          label={t('common.cancel')}
          variant="neutral"
          onPress={onDismiss}
        />
      }
    >
      <View style={styles.searchRow}>
        <SearchField
          label={t('feed.filters.findCountry')}
          placeholder={t('feed.filters.findCountry')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      {generalIds.length > 0 && renderOptions(generalIds)}
      {countryIds.length > 0 && (
        <LabeledGroup title={t('feed.filters.countries')}>
          {renderOptions(countryIds)}
        </LabeledGroup>
      )}
      {theaterIds.length > 0 && (
        <LabeledGroup title={t('common.tabs.Theaters')}>
          {renderOptions(theaterIds)}
        </LabeledGroup>
      )}
      {optionCount === 0 && (
        <AppText variant="secondary" color="secondaryText" isCentered>
          {t('feed.filters.noRegion')}
        </AppText>
      )}
    </Dialog>
  );
};

const styles = StyleSheet.create({ searchRow: { flexDirection: 'row' } });
