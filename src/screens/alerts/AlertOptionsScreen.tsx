import { useMemo } from 'react';
import { Footnote } from '../../components/common/Footnote';
import { LabeledGroup } from '../../components/common/GroupLabel';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { SwitchRow } from '../../components/common/SwitchRow';
import { EVENT_RETENTION_MS } from '../../config/events';
import { useTranslation } from '../../contexts/TranslationContext';
import { countPastAlerts } from '../../domain/alerts/countPastAlerts';
import { isMajorEvent } from '../../domain/events/eventPredicates';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectWindowCoverage } from '../../store/selectors/coverageSelectors';
import { selectSavedSearches } from '../../store/selectors/savedSearchSelectors';
import { selectStories } from '../../store/selectors/storySelectors';
import { selectWatchlist } from '../../store/selectors/watchlistSelectors';
import { searchUpdated } from '../../store/slices/savedSearchesSlice';
import type { RootScreenProps } from '../../types/navigation.types';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { usePreference } from '../settings/usePreference';
import { AlertStatus } from './AlertStatus';
import { appendWeekCount } from './appendWeekCount';
import { DeliveryOptions } from './DeliveryOptions';
import { LocationAlertRow } from './LocationAlertRow';
import { useAreAlertsBlocked } from './useSystemAlertStatus';

const WorldAlertRow = () => {
  const { t } = useTranslation();
  const [isEnabled, setIsEnabled] = usePreference('isWorldAlertEnabled');
  const stories = useAppSelector(selectStories);
  const isProvisional = useAppSelector(
    state => selectWindowCoverage(state, EVENT_RETENTION_MS).isProvisional,
  );
  const count = useMemo(
    () => countPastAlerts(stories, isMajorEvent),
    [stories],
  );
  return (
    <SwitchRow
      title={t('alerts.world.title')}
      subtitle={appendWeekCount(
        t('alerts.world.hint'),
        { count, isProvisional },
        t,
      )}
      symbol={{ icon: 'earth', hue: 'blue' }}
      isOn={isEnabled}
      onToggle={() => setIsEnabled(!isEnabled)}
    />
  );
};

export const AlertOptionsScreen = ({
  navigation,
}: RootScreenProps<'AlertOptions'>) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const watchlist = useAppSelector(selectWatchlist);
  const searches = useAppSelector(selectSavedSearches);
  const [areAlertsPaused] = usePreference('areAlertsPaused');
  const areAlertsBlocked = useAreAlertsBlocked();

  return (
    <ScreenLayout title={t('alerts.options.title')} hidesOfflineBanner>
      <ScrollContent>
        {(areAlertsPaused || areAlertsBlocked) && <AlertStatus />}
        <RowGroup>
          <WorldAlertRow />
        </RowGroup>
        <LabeledGroup title={t('backup.collections.watchlist')}>
          <RowGroup>
            {watchlist.map(location => (
              <LocationAlertRow key={location.id} location={location} />
            ))}
            <ListRow
              title={t('alerts.options.addLocation')}
              titleColor="accent"
              symbol={{ icon: 'plus', hue: 'blue' }}
              onPress={() => navigation.navigate('AddLocation')}
            />
          </RowGroup>
        </LabeledGroup>
        <LabeledGroup title={t('backup.collections.savedSearches')}>
          {searches.length === 0 ? (
            <Footnote
              icon="text-box-search-outline"
              text={t('alerts.options.noSearches')}
            />
          ) : (
            <RowGroup>
              {searches.map(({ id, name, isAlertEnabled }) => (
                <SwitchRow
                  key={id}
                  title={name}
                  subtitle={t('alerts.options.searchHint')}
                  symbol={{ icon: 'text-box-search-outline', hue: 'blue' }}
                  isOn={isAlertEnabled}
                  onToggle={() =>
                    dispatch(
                      searchUpdated({ id, isAlertEnabled: !isAlertEnabled }),
                    )
                  }
                />
              ))}
            </RowGroup>
          )}
        </LabeledGroup>
        <DeliveryOptions />
        <Footnote icon="information-outline" text={t('alerts.caveat')} />
      </ScrollContent>
    </ScreenLayout>
  );
};
