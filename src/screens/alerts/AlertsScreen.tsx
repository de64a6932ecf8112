import { FlashList } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CardSegment } from '../../components/common/CardSegment';
import { Footnote } from '../../components/common/Footnote';
import { GroupLabel } from '../../components/common/GroupLabel';
import { IconButton } from '../../components/common/IconButton';
import { StatusMessage } from '../../components/common/StatusMessage';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import {
  selectAlerts,
  selectUnreadAlerts,
} from '../../store/selectors/alertSelectors';
import { alertsRead } from '../../store/slices/alertsSlice';
import { spacing } from '../../theme/metrics';
import type { Alert } from '../../types/alert.types';
import type { RootScreenProps } from '../../types/navigation.types';
import { ScreenLayout } from '../common/ScreenLayout';
import { AlertRow } from './AlertRow';
import { AlertStatus } from './AlertStatus';

const isDayBoundary = (alert: Alert, neighbor: Alert | undefined): boolean =>
  !neighbor || !isSameDay(alert.createdAt, neighbor.createdAt);

const DayLabel = ({ time }: { time: number }) => (
  <View style={styles.dayLabel}>
    <GroupLabel title={useTimeLabel(time, useFormatters().formatDay)} />
  </View>
);

export const AlertsScreen = ({ navigation }: RootScreenProps<'Alerts'>) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const alerts = useAppSelector(selectAlerts);
  const unreadAlerts = useAppSelector(selectUnreadAlerts);
  const openOptions = () => navigation.navigate('AlertOptions');

  // The rows stay marked as new for as long as the screen is open.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        dispatch(alertsRead(unreadAlerts.map(({ id }) => id))),
      ),
    [navigation, dispatch, unreadAlerts],
  );

  const renderAlert = ({ item, index }: { item: Alert; index: number }) => {
    const isFirst = isDayBoundary(item, alerts[index - 1]);
    return (
      <>
        {isFirst && <DayLabel time={item.createdAt} />}
        <CardSegment
          isFirst={isFirst}
          isLast={isDayBoundary(item, alerts[index + 1])}
        >
          <AlertRow alert={item} />
        </CardSegment>
      </>
    );
  };

  return (
    <ScreenLayout
      title={t('alerts.title')}
      actions={
        <IconButton
          icon="tune"
          label={t('alerts.options.title')}
          onPress={openOptions}
        />
      }
    >
      <FlashList
        data={alerts}
        keyExtractor={({ id }) => id}
        renderItem={renderAlert}
        ListHeaderComponent={
          <View style={styles.header}>
            <AlertStatus />
            <Footnote icon="information-outline" text={t('alerts.caveat')} />
          </View>
        }
        ListEmptyComponent={
          <StatusMessage
            icon="bell-outline"
            title={t('alerts.empty.title')}
            message={t('alerts.empty.message')}
            action={{ label: t('alerts.empty.action'), onPress: openOptions }}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          padding: spacing.lg,
          paddingBottom: spacing.lg + insets.bottom,
        }}
      />
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  dayLabel: { marginTop: spacing.lg, marginBottom: spacing.sm },
});
