import { useState } from 'react';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { ListRow, type ListRowProps } from '../common/ListRow';

interface ConfirmRowProps extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  confirmation: { title: string; message: string; confirmLabel: string };
  onConfirm(): void;
}

/** A row that asks before it runs a destructive action. */
export const ConfirmRow = ({
  confirmation,
  onConfirm,
  ...rowProps
}: ConfirmRowProps) => {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const handleConfirm = () => {
    setIsDialogOpen(false);
    onConfirm();
  };
  return (
    <>
      <ListRow
        {...rowProps}
        trailing={null}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          {...confirmation}
          icon={rowProps.symbol?.icon}
          onConfirm={handleConfirm}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
};
