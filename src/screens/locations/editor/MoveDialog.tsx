import { Dialog } from '../../../components/common/Dialog';
import { FilledButton } from '../../../components/common/FilledButton';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { useTranslation } from '../../../contexts/TranslationContext';
import { useLocationFormatters } from '../../../hooks/useLocationFormatters';
import type { LocationRef } from '../../../types/location.types';

interface MoveDialogProps {
  location: LocationRef;
  index: number;
  lastIndex: number;
  onMove(index: number): void;
  /** Also called after a move. */
  onDismiss(): void;
}

/** The alternative to dragging a row. */
export const MoveDialog = ({
  location,
  index,
  lastIndex,
  onMove,
  onDismiss,
}: MoveDialogProps) => {
  const { t } = useTranslation();
  const name = useLocationFormatters().formatLocationName(location);
  const moves = [
    ['top', 'arrow-collapse-up', 0],
    ['up', 'arrow-up', Math.max(index - 1, 0)],
    ['down', 'arrow-down', Math.min(index + 1, lastIndex)],
    ['bottom', 'arrow-collapse-down', lastIndex],
  ] as const;

  return (
    <Dialog
      title={t('watchlist.editor.move', { name })}
      onDismiss={onDismiss}
      buttons={
        <FilledButton
          label={t('common.cancel')}
          variant="neutral"
          onPress={onDismiss}
        />
      }
    >
      <RowGroup>
        {moves
          .filter(([, , targetIndex]) => targetIndex !== index)
          .map(([direction, icon, targetIndex]) => (
            <ListRow
              key={direction}
              title={t(`watchlist.editor.moves.${direction}`)}
              leading={<Icon name={icon} />}
              trailing={null}
              onPress={() => {
                onMove(targetIndex);
                onDismiss();
              }}
            />
          ))}
      </RowGroup>
    </Dialog>
  );
};
