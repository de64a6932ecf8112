import { ActivityIndicator } from 'react-native';
import { useAppTheme } from '../../contexts/ThemeContext';
import { useTranslation } from '../../contexts/TranslationContext';
import type { SourceSummary } from '../../types/sourceSummary.types';
import { Badge } from '../common/Badge';
import { SOURCE_STATE_HUES } from './sourceSymbols';

/** A spinner during a request, and nothing before the first one. */
export const SourceBadge = ({
  source: { displayState, isPending },
}: {
  source: SourceSummary;
}) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  if (isPending) {
    return (
      <ActivityIndicator
        aria-label={t('settings.sources.checking')}
        color={colors.secondaryText}
      />
    );
  }
  if (displayState === 'unchecked') {
    return null;
  }
  return (
    <Badge
      label={t(`settings.sources.states.${displayState}`)}
      hue={SOURCE_STATE_HUES[displayState]}
      icon={displayState === 'stale' ? 'clock-outline' : undefined}
    />
  );
};
