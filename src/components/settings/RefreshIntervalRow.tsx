import { StyleSheet } from 'react-native';
import { useTranslation } from '../../contexts/TranslationContext';
import { spacing } from '../../theme/metrics';
import type { RefreshMinutes } from '../../types/user.types';
import { ListRow } from '../common/ListRow';
import { SegmentedControl } from '../common/SegmentedControl';

const REFRESH_MINUTES: readonly RefreshMinutes[] = [1, 5, 15];

interface RefreshIntervalRowProps {
  selectedMinutes: RefreshMinutes;
  onSelect(minutes: RefreshMinutes): void;
}

export const RefreshIntervalRow = ({
  selectedMinutes,
  onSelect,
}: RefreshIntervalRowProps) => {
  const { t } = useTranslation();
  return (
    <>
      <ListRow
        title={t('settings.general.refresh')}
        subtitle={t('settings.general.refreshHint')}
        symbol={{ icon: 'refresh', hue: 'blue' }}
      />
      <SegmentedControl
        label={t('settings.general.refresh')}
        options={REFRESH_MINUTES.map(value => ({
          value,
          label: t('common.time.minutes', { value }),
        }))}
        selectedValue={selectedMinutes}
        style={styles.control}
        onSelect={onSelect}
      />
    </>
  );
};

const styles = StyleSheet.create({
  control: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
