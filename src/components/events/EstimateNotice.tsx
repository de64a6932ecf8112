import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import type { WorldEvent } from '../../types/event.types';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** States which fields of `event` the app has estimated, as opposed to its source. */
export const EstimateNotice = ({ event }: { event: WorldEvent }) => {
  const { t } = useTranslation();
  const isHazard = event.locationPrecision === 'exact';
  return (
    <View style={styles.notice}>
      <Icon name="information-outline" size={16} />
      <AppText variant="caption" color="secondaryText" style={styles.text}>
        {t(
          isHazard ? 'feed.detail.hazardEstimate' : 'feed.detail.newsEstimate',
        )}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.xs },
  text: { flex: 1 },
});
