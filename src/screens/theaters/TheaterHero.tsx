import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { formatFindings } from '../../components/theaters/formatFindings';
import { HeroStatus } from '../../components/theaters/HeroStatus';
import { PostureGauge } from '../../components/theaters/PostureGauge';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import { selectNewsProblem } from '../../store/selectors/newsStatusSelectors';
import type { TheaterDetail } from '../../store/selectors/theaterDetailSelectors';
import { spacing } from '../../theme/metrics';

interface TheaterHeroProps {
  detail: TheaterDetail | null;
  isLoading: boolean;
}

export const TheaterHero = ({ detail, isLoading }: TheaterHeroProps) => {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isStale = useAppSelector(selectNewsProblem) !== null;
  const time = useTimeLabel(
    detail?.theater.updatedAt ?? null,
    formatters.formatTimestamp,
  );
  return (
    <View style={styles.hero}>
      <PostureGauge
        label={t('theaters.posture')}
        score={detail?.theater.riskScore ?? null}
        isLoading={isLoading}
      >
        {detail && (
          <HeroStatus
            message={t('theaters.updated', { time })}
            isStale={isStale}
          />
        )}
      </PostureGauge>
      {detail && (
        <AppText color="onHero">
          {formatFindings(detail.assessment.summary, t, formatters)}
        </AppText>
      )}
      {detail && detail.assessment.context.length > 0 && (
        <AppText variant="secondary" color="onHeroSecondary">
          {formatFindings(detail.assessment.context, t, formatters)}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ hero: { gap: spacing.md } });
