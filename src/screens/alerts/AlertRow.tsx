import { memo } from 'react';
import { ListRow } from '../../components/common/ListRow';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { ADVISORY_HUES } from '../../theme/advisoryHues';
import type { Alert } from '../../types/alert.types';
import { EventRow } from '../common/EventRow';
import { useAlertFormatters } from './useAlertFormatters';
import { useOpenAlert } from './useOpenAlert';

export const AlertRow = memo(({ alert }: { alert: Alert }) => {
  const { t } = useTranslation();
  const { formatAdvisoryChange, formatPreviousAdvisory } = useFormatters();
  const { formatAlertTitle } = useAlertFormatters();
  const openAlert = useOpenAlert();
  const title = formatAlertTitle(alert);
  const overline = alert.isRead ? title : `${t('alerts.new')} · ${title}`;

  return alert.reason === 'advisory' ? (
    <ListRow
      title={formatAdvisoryChange(alert.change)}
      subtitle={`${overline}\n${formatPreviousAdvisory(alert.change)}`}
      symbol={{ icon: 'passport', hue: ADVISORY_HUES[alert.change.level] }}
      onPress={() => openAlert(alert)}
    />
  ) : (
    <EventRow
      event={alert.event}
      publisherCount={alert.publisherCount}
      overline={overline}
      onPress={() => openAlert(alert)}
    />
  );
});
