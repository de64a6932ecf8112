import { AppText } from '../../components/common/AppText';
import { StatusMessage } from '../../components/common/StatusMessage';
import { CardList } from '../../components/settings/CardList';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectLogEntries } from '../../store/selectors/settingsSelectors';
import { MAX_LOG_ENTRY_COUNT } from '../../store/slices/logSlice';
import { ScreenLayout } from '../common/ScreenLayout';
import { LogRow } from './LogRow';

export const LogScreen = () => {
  const { t } = useTranslation();
  const entries = useAppSelector(selectLogEntries);
  return (
    <ScreenLayout title={t('settings.log.title')} hidesOfflineBanner>
      <CardList
        data={entries}
        keyExtractor={({ scope, message }) => `${scope}:${message}`}
        renderCard={entry => <LogRow entry={entry} />}
        ListHeaderComponent={
          entries.length > 0 ? (
            <AppText variant="secondary" color="secondaryText">
              {t('settings.log.hint', { max: MAX_LOG_ENTRY_COUNT })}
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          <StatusMessage
            icon="text-box-check-outline"
            hue="green"
            title={t('settings.log.emptyTitle')}
            message={t('settings.log.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
};
