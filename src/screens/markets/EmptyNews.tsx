import { ListRow } from '../../components/common/ListRow';
import { Surface } from '../../components/common/Surface';
import { EventListSkeleton } from '../../components/events/EventListSkeleton';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectEvents } from '../../store/selectors/eventSelectors';
import { selectIsLoading } from '../../store/selectors/runtimeSelectors';

/** Replaces a list without stories: a skeleton until any news has arrived, and then `message`. */
export const EmptyNews = ({ message }: { message: string }) => {
  const isFirstLoad = useAppSelector(
    state => selectIsLoading(state) && selectEvents(state).length === 0,
  );
  return isFirstLoad ? (
    <EventListSkeleton rowCount={2} />
  ) : (
    <Surface>
      <ListRow
        symbol={{ icon: 'newspaper-variant-outline', hue: 'slate' }}
        title={message}
        titleColor="secondaryText"
      />
    </Surface>
  );
};
