import { formatSharedCoverage } from '../../components/coverage/formatCoverage';
import { formatFindings } from '../../components/theaters/formatFindings';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import type { TheaterDetail } from '../../store/selectors/theaterDetailSelectors';
import { ShareButton } from '../common/ShareButton';
import {
  formatSharedList,
  formatSharedStory,
  formatSharedTheater,
  joinParagraphs,
} from '../common/shareText';

export const ShareTheaterButton = ({ detail }: { detail: TheaterDetail }) => {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { theater, assessment, seriousStories } = detail;

  const buildContent = () => {
    const title = formatSharedTheater(theater, t);
    const message = joinParagraphs([
      title,
      formatFindings(
        [...assessment.summary, ...assessment.context],
        t,
        formatters,
      ),
      formatSharedCoverage(theater.coverage, t),
      formatSharedList(
        t('theaters.mostSerious'),
        seriousStories.map(story => formatSharedStory(story, t, formatters)),
      ),
      t('theaters.share.footer', {
        time: formatters.formatUtcTimestamp(theater.updatedAt),
      }),
    ]);
    return { title, message };
  };

  return <ShareButton color="onHero" buildContent={buildContent} />;
};
