import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { formatFindings } from '../../components/theaters/formatFindings';
import { useFormatters } from '../../contexts/FormattersContext';
import { useCollectionMessage } from '../../hooks/useCollectionMessage';
import { useLinks } from '../../hooks/useLinks';
import type { TheaterDetail } from '../../store/selectors/theaterDetailSelectors';

export const ShareTheaterButton = ({ detail }: { detail: TheaterDetail }) => {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const collectionMessage = useCollectionMessage();
  const { shareText } = useLinks();
  const { theater, assessment } = detail;

  const handlePress = () => {
    const title = t('theaters.share.headline', {
      name: t(`common.theaters.${theater.id}`),
      posture: t(`common.postures.${theater.posture}`),
      score: theater.riskScore,
    });
    const paragraphs = [
      title,
      formatFindings(
        [...assessment.summary, ...assessment.context],
        t,
        formatters,
      ),
      collectionMessage,
      t('theaters.share.footer', {
        time: formatters.formatUtcTimestamp(theater.updatedAt),
      }),
    ];
    shareText({ title, message: paragraphs.filter(Boolean).join('\n\n') });
  };

  return (
    <IconButton
      icon="share-variant-outline"
      label={t('common.share')}
      color="onHero"
      onPress={handlePress}
    />
  );
};
