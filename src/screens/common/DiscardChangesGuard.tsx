import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Asks before a screen with unsaved changes is left by Back, Android's back button or the iOS swipe. */
export const DiscardChangesGuard = ({
  hasChanges,
}: {
  hasChanges: boolean;
}) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  if (!blockedAction) {
    return null;
  }
  const handleDiscard = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };
  return (
    <ConfirmDialog
      title={t('common.discardChanges.title')}
      message={t('common.discardChanges.message')}
      icon="pencil-off-outline"
      confirmLabel={t('common.discardChanges.confirm')}
      cancelLabel={t('common.discardChanges.cancel')}
      onConfirm={handleDiscard}
      onCancel={() => setBlockedAction(null)}
    />
  );
};
