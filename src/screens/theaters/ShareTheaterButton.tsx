import { useTranslation } from 'react-i18next';
import { formatFindings } from '../../components/theaters/formatFindings';
import { useFormatters } from '../../contexts/FormattersContext';
import { useCollectionMessage } from '../../hooks/useCollectionMessage';
import type { TheaterDetail } from '../../store/selectors/theaterDetailSelectors';
import { ShareButton } from '../common/ShareButton';

export const ShareTheaterButton = ({ detail }: { detail: TheaterDetail }) => {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const collectionMessage = useCollectionMessage();
  const { theater, assessment } = detail;

  const buildContent = () => {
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
    return { title, message: paragraphs.filter(Boolean).join('\n\n') };
  };

  return <ShareButton color="onHero" buildContent={buildContent} />;
};
