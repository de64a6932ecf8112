import { IconButton } from '../../components/common/IconButton';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectIsPinned } from '../../store/selectors/userSelectors';
import { pinToggled } from '../../store/slices/pinsSlice';
import type { ColorName } from '../../theme/themes';
import type { Pin } from '../../types/user.types';

interface PinButtonProps extends Pick<Pin, 'kind' | 'refId'> {
  name: string;
  color?: ColorName;
  onPin?(): void;
}

export const PinButton = ({
  kind,
  refId,
  name,
  color,
  onPin,
}: PinButtonProps) => {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const dispatch = useAppDispatch();
  const isPinned = useAppSelector(state => selectIsPinned(state, kind, refId));
  const handlePress = () => {
    dispatch(pinToggled({ kind, refId, createdAt: clock.getNow() }));
    if (!isPinned) {
      onPin?.();
    }
  };
  return (
    <IconButton
      icon={isPinned ? 'star' : 'star-outline'}
      label={t(isPinned ? 'common.unpin' : 'common.pin', { name })}
      color={color ?? (isPinned ? 'accent' : 'secondaryText')}
      onPress={handlePress}
    />
  );
};
