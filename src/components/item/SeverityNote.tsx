import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { isHazard } from '../../domain/events/eventPredicates';
import type { WorldEvent } from '../../types/event.types';
import { Footnote } from '../common/Footnote';

/** Why an event has its severity, and which of its fields are estimates. */
export const SeverityNote = ({ event }: { event: WorldEvent }) => {
  const { t } = useTranslation();
  const { formatSentences } = useFormatters();
  const { severity, severityReason } = event;
  const caveat = t(
    isHazard(event) ? 'feed.detail.hazardEstimate' : 'feed.detail.newsEstimate',
  );

  return (
    <Footnote
      icon="information-outline"
      text={
        severityReason
          ? formatSentences([
              t('feed.detail.severityReason', {
                severity,
                reason: t(`severity.reasons.${severityReason}`),
              }),
              caveat,
            ])
          : caveat
      }
    />
  );
};
