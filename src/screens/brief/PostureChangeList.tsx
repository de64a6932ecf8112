import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Icon } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import type { PostureChange } from '../../domain/brief/findPostureChanges';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { spacing } from '../../theme/metrics';
import { POSTURE_HUES } from '../../theme/symbols';
import { formatPostureChange } from './briefText';

export const PostureChangeList = ({
  changes,
}: {
  changes: readonly PostureChange[];
}) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      {changes.map(change => (
        <ListRow
          key={change.theaterId}
          title={t(`common.theaters.${change.theaterId}`)}
          aria-label={formatPostureChange(change, t)}
          onPress={() =>
            navigation.navigate('TheaterDetail', {
              theaterId: change.theaterId,
            })
          }
          badge={
            <View style={styles.change}>
              <AppText
                variant="secondary"
                color="secondaryText"
                maxFontSizeMultiplier={1.4}
              >
                {t(`common.postures.${change.from}`)}
              </AppText>
              <Icon name="arrow-right" size={16} />
              <Badge
                label={t(`common.postures.${change.to}`)}
                hue={POSTURE_HUES[change.to]}
              />
            </View>
          }
        />
      ))}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  change: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
