import { BottomAction } from '../../components/common/BottomAction';
import { FilledButton } from '../../components/common/FilledButton';
import { Footnote } from '../../components/common/Footnote';
import { LabeledGroup } from '../../components/common/GroupLabel';
import { StatusMessage } from '../../components/common/StatusMessage';
import { useTranslation } from '../../contexts/TranslationContext';
import { MAX_WATCHED_LOCATION_COUNT } from '../../domain/locations/locationRefs';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectWatchlist } from '../../store/selectors/watchlistSelectors';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { WatchlistEditor } from './editor/WatchlistEditor';
import { useWatchlistActions } from './useWatchlistActions';

export const WatchlistScreen = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const watchlist = useAppSelector(selectWatchlist);
  const { checkCapacity } = useWatchlistActions();

  const handleAdd = () => {
    if (checkCapacity()) {
      navigation.navigate('AddLocation');
    }
  };

  return (
    <ScreenLayout title={t('watchlist.title')} hidesOfflineBanner>
      <ScrollContent>
        {watchlist.length === 0 ? (
          <StatusMessage
            icon="map-marker-plus"
            title={t('watchlist.invitation.title')}
            message={t('watchlist.invitation.message')}
          />
        ) : (
          <>
            <LabeledGroup
              title={t('watchlist.editor.heading')}
              detail={t('watchlist.editor.capacity', {
                value: watchlist.length,
                limit: MAX_WATCHED_LOCATION_COUNT,
              })}
            >
              <WatchlistEditor watchlist={watchlist} />
            </LabeledGroup>
            <Footnote icon="lock-outline" text={t('watchlist.privacy')} />
          </>
        )}
      </ScrollContent>
      <BottomAction>
        <FilledButton label={t('watchlist.addLocation')} onPress={handleAdd} />
      </BottomAction>
    </ScreenLayout>
  );
};
