import { AppText } from '../../components/common/AppText';
import { Dialog } from '../../components/common/Dialog';
import { FilledButton } from '../../components/common/FilledButton';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { preferencesChanged } from '../../store/slices/preferencesSlice';
import type { BackgroundRefreshMode } from '../../types/user.types';

interface BackgroundRefreshDialogProps {
  purpose: 'alerts' | 'coverage';
  onDismiss(): void;
}

export const BackgroundRefreshDialog = ({
  purpose,
  onDismiss,
}: BackgroundRefreshDialogProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectMode = (backgroundRefresh: BackgroundRefreshMode) => {
    onDismiss();
    dispatch(
      preferencesChanged({
        backgroundRefresh,
        isBackgroundOfferDismissed: true,
      }),
    );
  };
  return (
    <Dialog
      title={t('alerts.offer.title')}
      symbol={{ icon: 'update', hue: 'blue' }}
      onDismiss={onDismiss}
      buttons={
        <>
          <FilledButton
            label={t('alerts.background.always')}
            onPress={() => selectMode('always')}
          />
          <FilledButton
            label={t('alerts.background.wifi')}
            variant="neutral"
            onPress={() => selectMode('wifi')}
          />
          <FilledButton
            label={t('alerts.offer.decline')}
            variant="neutral"
            onPress={onDismiss}
          />
        </>
      }
    >
      <AppText isCentered>{t(`alerts.offer.${purpose}`)}</AppText>
      <AppText variant="secondary" color="secondaryText" isCentered>
        {t('alerts.offer.privacy')}
      </AppText>
    </Dialog>
  );
};
