import { useTranslation } from '../../contexts/TranslationContext';
import type { IconName } from '../../theme/symbols';
import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { FilledButton } from './FilledButton';

interface ConfirmDialogProps {
  title: string;
  message: string;
  icon?: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before a destructive action. */
export const ConfirmDialog = ({
  title,
  message,
  icon = 'trash-can-outline',
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) => {
  const { t } = useTranslation();
  return (
    <Dialog
      title={title}
      symbol={{ icon, hue: 'red' }}
      onDismiss={onCancel}
      buttons={
        <>
          <FilledButton
            label={confirmLabel}
            variant="danger"
            onPress={onConfirm}
          />
          <FilledButton
            label={cancelLabel ?? t('common.cancel')}
            variant="neutral"
            onPress={onCancel}
          />
        </>
      }
    >
      <AppText color="secondaryText" isCentered>
        {message}
      </AppText>
    </Dialog>
  );
};
