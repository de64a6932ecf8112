import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Touchable } from '../../components/common/Touchable';
import { DottedWorld } from '../../components/theaters/DottedWorld';
import { PostureGauge } from '../../components/theaters/PostureGauge';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import {
  selectGlobalThreat,
  selectTheaters,
} from '../../store/selectors/theaterSelectors';
import { spacing } from '../../theme/metrics';
import type { TheaterId } from '../../types/theater.types';
import { UpdateStatus } from './UpdateStatus';

const MAX_NAMED_DRIVER_COUNT = 2;

const Drivers = ({ theaterIds }: { theaterIds: readonly TheaterId[] }) => {
  const { t } = useTranslation();
  const names = theaterIds
    .slice(0, MAX_NAMED_DRIVER_COUNT)
    .map(id => t(`common.theaters.${id}`))
    .join(t('common.listSeparator'));
  const otherCount = theaterIds.length - MAX_NAMED_DRIVER_COUNT;
  return (
    <View accessible style={styles.drivers}>
      <AppText
        variant="caption"
        color="onHeroSecondary"
        maxFontSizeMultiplier={1.3}
        style={styles.driverText}
      >
        {t('overview.drivenBy')}
      </AppText>
      <AppText
        variant="secondary"
        weight="semiBold"
        color="onHero"
        maxFontSizeMultiplier={1.3}
        style={styles.driverText}
      >
        {otherCount > 0 ? `${names}\u00A0+${otherCount}` : names}
      </AppText>
    </View>
  );
};

export const OverviewHero = ({ isLoading }: { isLoading: boolean }) => {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const theaters = useAppSelector(selectTheaters);
  const threat = useAppSelector(selectGlobalThreat);
  return (
    <>
      <PostureGauge
        label={t('overview.threatLevel')}
        score={threat?.maxScore ?? null}
        isLoading={isLoading}
      >
        {threat && threat.driverIds.length > 0 && (
          <Drivers theaterIds={threat.driverIds} />
        )}
      </PostureGauge>
      <Touchable
        aria-label={t('overview.worldMap')}
        onPress={() => openTab('Theaters')}
        style={styles.world}
      >
        <DottedWorld theaters={theaters ?? []} />
      </Touchable>
      <UpdateStatus />
    </>
  );
};

const styles = StyleSheet.create({
  world: {
    marginHorizontal: -spacing.lg,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
  },
  drivers: { alignSelf: 'stretch' },
  driverText: { textAlign: 'right' },
});
