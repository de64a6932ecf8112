import { Surface } from '../../components/common/Surface';
import { EventListSkeleton } from '../../components/events/EventListSkeleton';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectTheaterDetail } from '../../store/selectors/theaterDetailSelectors';
import { selectEvaluationStatus } from '../../store/selectors/theaterSelectors';
import type { RootScreenProps } from '../../types/navigation.types';
import { NoDataMessage } from '../common/NoDataMessage';
import { PinButton } from '../common/PinButton';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { ShareTheaterButton } from './ShareTheaterButton';
import { TheaterHero } from './TheaterHero';
import { TheaterSections } from './TheaterSections';

export const TheaterDetailScreen = ({
  route,
}: RootScreenProps<'TheaterDetail'>) => {
  const { theaterId } = route.params;
  const { t } = useTranslation();
  const status = useAppSelector(selectEvaluationStatus);
  const detail = useAppSelector(state => selectTheaterDetail(state, theaterId));
  const name = t(`common.theaters.${theaterId}`);
  return (
    <ScreenLayout
      title={name}
      isHero
      actions={
        <>
          {detail && <ShareTheaterButton detail={detail} />}
          <PinButton
            kind="theater"
            refId={theaterId}
            name={name}
            color="onHero"
          />
        </>
      }
    >
      <ScrollContent
        hero={<TheaterHero detail={detail} isLoading={status === 'loading'} />}
        heroOverlap={36}
        isRefreshable
      >
        {status === 'loading' && <EventListSkeleton rowCount={4} />}
        {status === 'noData' && (
          <Surface>
            <NoDataMessage />
          </Surface>
        )}
        {detail && <TheaterSections detail={detail} />}
      </ScrollContent>
    </ScreenLayout>
  );
};
