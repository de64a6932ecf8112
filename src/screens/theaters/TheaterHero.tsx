import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { formatFindings } from '../../components/theaters/formatFindings';
import { PostureHeading } from '../../components/theaters/PostureHeading';
import { PostureScale } from '../../components/theaters/PostureScale';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import type { TheaterDetail } from '../../store/selectors/theaterDetailSelectors';
import { spacing } from '../../theme/metrics';
import { LastUpdated } from '../coverage/LastUpdated';

interface TheaterHeroProps {
  detail: TheaterDetail | null;
  isLoading: boolean;
}

export const TheaterHero = ({ detail, isLoading }: TheaterHeroProps) => {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <View style={styles.hero}>
      <PostureHeading
        label={t('theaters.posture')}
        rating={detail?.theater ?? null}
        isLoading={isLoading}
      >
        {detail && <LastUpdated color="onHeroSecondary" />}
      </PostureHeading>
      {detail && (
        <>
          <PostureScale theater={detail.theater} />
          <AppText color="onHero">
            {formatFindings(detail.assessment.summary, t, formatters)}
          </AppText>
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ hero: { gap: spacing.md } });
