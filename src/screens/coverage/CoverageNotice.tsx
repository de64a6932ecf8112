import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Surface } from '../../components/common/Surface';
import { Touchable } from '../../components/common/Touchable';
import { CoverageRing } from '../../components/coverage/CoverageRing';
import { formatCoverage } from '../../components/coverage/formatCoverage';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { HUES } from '../../theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import type { Coverage } from '../../types/coverage.types';
import { BackgroundRefreshButton } from '../alerts/BackgroundRefreshOffer';

const RING_SIZE = 22;

interface CoverageNoticeProps {
  coverage: Coverage;
  /** Names the only figure on the screen that `coverage` applies to. */
  subject?: string;
}

/** Says why a screen's figures are provisional. Renders nothing if they are not. */
export const CoverageNotice = ({ coverage, subject }: CoverageNoticeProps) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { cause, share, isProvisional } = coverage;
  if (!isProvisional) {
    return null;
  }
  const isSourceCause =
    cause === 'sourcesFailing' || cause === 'sourcesDisabled';
  return (
    <Surface>
      <Touchable
        onPress={() =>
          navigation.navigate(isSourceCause ? 'Sources' : 'ScoringMethod')
        }
        style={styles.row}
      >
        <CoverageRing
          share={share}
          size={RING_SIZE}
          color={HUES[isSourceCause ? 'amber' : 'blue'].fill}
        />
        <AppText
          variant="secondary"
          color={isSourceCause ? 'amber' : 'secondaryText'}
          style={styles.message}
        >
          {subject !== undefined && `${subject} · `}
          {formatCoverage(coverage, t)}
        </AppText>
        <Icon name="chevron-right" />
      </Touchable>
      {cause === 'gap' && (
        <View style={styles.offer}>
          <BackgroundRefreshButton />
        </View>
      )}
    </Surface>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 10,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  offer: {
    alignItems: 'flex-start',
    paddingLeft: spacing.lg + RING_SIZE + spacing.md,
  },
  message: { flex: 1 },
});
