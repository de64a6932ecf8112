import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { TIME_WINDOWS } from '../../config/events';
import { useTranslation } from '../../contexts/TranslationContext';
import type { TimeWindow } from '../../types/event.types';
import { SegmentedControl } from '../common/SegmentedControl';
import { FloatingPanel } from './FloatingPanel';

interface TimeWindowControlProps {
  timeWindow: TimeWindow;
  onSelect(timeWindow: TimeWindow): void;
}

export const TimeWindowControl = memo(
  ({ timeWindow, onSelect }: TimeWindowControlProps) => {
    const { t } = useTranslation();
    return (
      <FloatingPanel>
        <SegmentedControl
          label={t('map.timeWindow')}
          options={TIME_WINDOWS.map(value => ({
            value,
            label: t(`common.windows.${value}`),
          }))}
          selectedValue={timeWindow}
          onSelect={onSelect}
          style={styles.track}
        />
      </FloatingPanel>
    );
  },
);

const styles = StyleSheet.create({ track: { backgroundColor: 'transparent' } });
