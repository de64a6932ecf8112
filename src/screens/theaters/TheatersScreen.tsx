import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { spacing } from '../../theme/metrics';
import { ScreenLayout } from '../common/ScreenLayout';
import { CountryList } from '../locations/CountryList';
import { TheaterList } from './TheaterList';

const LIST_NAMES = ['theaters', 'countries'] as const;

type ListName = (typeof LIST_NAMES)[number];

export const TheatersScreen = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [listName, setListName] = useState<ListName>('theaters');
  return (
    <ScreenLayout
      title={t('common.tabs.Theaters')}
      actions={
        <IconButton
          icon="information-outline"
          label={t('theaters.method.title')}
          onPress={() => navigation.navigate('ScoringMethod')}
        />
      }
      toolbar={
        <SegmentedControl<ListName>
          label={t('theaters.lists.label')}
          options={LIST_NAMES.map(value => ({
            value,
            label: t(`theaters.lists.${value}`),
          }))}
          selectedValue={listName}
          style={styles.listControl}
          onSelect={setListName}
        />
      }
    >
      {listName === 'theaters' ? <TheaterList /> : <CountryList />}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  listControl: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
