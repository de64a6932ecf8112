import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { LabeledGroup } from '../../components/common/GroupLabel';
import { showToast } from '../../components/common/ToastHost';
import { TheaterCard } from '../../components/theaters/TheaterCard';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTheaterFigures } from '../../hooks/useTheaterFigures';
import { selectOrderedTheaterIds } from '../../store/selectors/theaterSelectors';
import { selectPinnedTheaterIds } from '../../store/selectors/userSelectors';
import type { TheaterId } from '../../types/theater.types';
import { PinButton } from '../common/PinButton';

const TheaterRow = memo(({ theaterId }: { theaterId: TheaterId }) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const theater = useTheaterFigures(theaterId);
  const name = t(`common.theaters.${theaterId}`);
  // Pinning can move the row off screen.
  const handlePin = () =>
    showToast({ message: t('theaters.pinConfirmation', { name }) });
  return (
    <TheaterCard
      theaterId={theaterId}
      theater={theater}
      pinButton={
        <PinButton
          kind="theater"
          refId={theaterId}
          name={name}
          onPin={handlePin}
        />
      }
      onPress={() => navigation.navigate('TheaterDetail', { theaterId })}
    />
  );
});

const renderRows = (theaterIds: TheaterId[]) =>
  theaterIds.map(id => <TheaterRow key={id} theaterId={id} />);

export const TheaterList = ({ hasScores }: { hasScores: boolean }) => {
  const { t } = useTranslation();
  const theaterIds = useAppSelector(selectOrderedTheaterIds, shallowEqual);
  const pinnedIds = useAppSelector(selectPinnedTheaterIds);
  const pinnedCount = theaterIds.filter(id => pinnedIds.includes(id)).length;
  const periodLabel = hasScores ? t('theaters.lastSevenDays') : undefined;
  return (
    <>
      {pinnedCount > 0 && (
        <LabeledGroup title={t('theaters.pinned')} detail={periodLabel}>
          {renderRows(theaterIds.slice(0, pinnedCount))}
        </LabeledGroup>
      )}
      {pinnedCount < theaterIds.length && (
        <LabeledGroup
          title={t(hasScores ? 'theaters.byRisk' : 'theaters.notScored')}
          detail={pinnedCount === 0 ? periodLabel : undefined}
        >
          {renderRows(theaterIds.slice(pinnedCount))}
        </LabeledGroup>
      )}
    </>
  );
};
