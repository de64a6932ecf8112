import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/common/Badge';
import { Icon } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import {
  formatPosture,
  getPostureHue,
} from '../../components/theaters/formatPosture';
import { useTranslation } from '../../contexts/TranslationContext';
import type { PostureChange } from '../../domain/brief/findPostureChanges';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectPostureChanges } from '../../store/selectors/briefSelectors';
import { spacing } from '../../theme/metrics';
import type { BriefPeriodName } from '../../types/brief.types';
import { formatPostureChange } from './formatSummary';

const PostureChangeRow = ({ change }: { change: PostureChange }) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { theater, previousPosture } = change;
  return (
    <ListRow
      title={t(`common.theaters.${theater.id}`)}
      aria-label={formatPostureChange(change, t)}
      onPress={() =>
        navigation.navigate('TheaterDetail', { theaterId: theater.id })
      }
      badge={
        <View style={styles.change}>
          <Badge
            label={t(`common.postures.${previousPosture}`)}
            hue={getPostureHue({ ...theater, posture: previousPosture })}
          />
          <Icon name="arrow-right" size={16} />
          <Badge
            label={formatPosture(theater, t)}
            hue={getPostureHue(theater)}
          />
        </View>
      }
    />
  );
};

/** Renders nothing if no posture is known to have changed. */
export const PostureChanges = ({
  periodName,
}: {
  periodName: BriefPeriodName;
}) => {
  const { t } = useTranslation();
  const changes = useAppSelector(state =>
    selectPostureChanges(state, periodName),
  );
  return (
    changes.length > 0 && (
      <Section title={t('brief.postureChanges')}>
        <RowGroup>
          {changes.map(change => (
            <PostureChangeRow key={change.theater.id} change={change} />
          ))}
        </RowGroup>
      </Section>
    )
  );
};

const styles = StyleSheet.create({
  change: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: 230,
  },
});
