import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../contexts/TranslationContext';
import { spacing } from '../../theme/metrics';
import { StatusMessage } from '../common/StatusMessage';
import { SearchField } from '../events/SearchField';

type LocationSearchFieldProps = Omit<
  ComponentProps<typeof SearchField>,
  'label' | 'placeholder'
>;

export const LocationSearchField = (props: LocationSearchFieldProps) => {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <SearchField
        {...props}
        label={t('locations.search.label')}
        placeholder={t('locations.search.placeholder')}
      />
    </View>
  );
};

export const NoLocationMessage = () => {
  const { t } = useTranslation();
  return (
    <StatusMessage
      icon="map-search-outline"
      title={t('locations.search.noMatchTitle')}
      message={t('locations.search.noMatchMessage')}
    />
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingHorizontal: spacing.lg,
    paddingBottom: 10,
  },
});
