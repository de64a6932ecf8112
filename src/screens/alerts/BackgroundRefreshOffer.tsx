import { useState } from 'react';
import { Surface } from '../../components/common/Surface';
import { TextButton } from '../../components/common/TextButton';
import { ParagraphRow } from '../../components/settings/ParagraphRow';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsBackgroundRefreshOn } from '../../store/selectors/alertSelectors';
import { usePreference } from '../settings/usePreference';
import { BackgroundRefreshDialog } from './BackgroundRefreshDialog';

/** Renders nothing while background refresh is on. */
export const BackgroundRefreshButton = () => {
  const { t } = useTranslation();
  const isOn = useAppSelector(selectIsBackgroundRefreshOn);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      {!isOn && (
        <TextButton
          label={t('alerts.offer.accept')}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && (
        <BackgroundRefreshDialog
          purpose="coverage"
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
};

/** The card that Overview shows until the reader accepts or declines it. */
export const BackgroundRefreshOffer = () => {
  const { t } = useTranslation();
  const isOn = useAppSelector(selectIsBackgroundRefreshOn);
  const [isDismissed, setIsDismissed] = usePreference(
    'isBackgroundOfferDismissed',
  );
  if (isOn || isDismissed) {
    return null;
  }
  return (
    <Surface>
      <ParagraphRow
        title={t('alerts.offer.title')}
        message={t('alerts.offer.coverage')}
        symbol={{ icon: 'update', hue: 'blue' }}
        links={
          <>
            <BackgroundRefreshButton />
            <TextButton
              label={t('alerts.offer.decline')}
              color="secondaryText"
              onPress={() => setIsDismissed(true)}
            />
          </>
        }
      />
    </Surface>
  );
};
