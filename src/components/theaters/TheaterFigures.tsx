import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import type { Theater } from '../../types/theater.types';
import { FigureRow } from '../common/FigureRow';
import { Surface } from '../common/Surface';
import { UNKNOWN_FIGURE } from '../common/unknownFigure';
import { useCountFigure } from '../coverage/useCountFigure';
import { getPostureHue } from './formatPosture';

export const TheaterFigures = ({ theater }: { theater: Theater }) => {
  const { t } = useTranslation();
  const { formatSignedNumber } = useFormatters();
  const { riskScore, current, previous, trend, eventCount7d } = theater;
  const createFigure = useCountFigure(theater.coverage.isProvisional);
  const change = trend && {
    value: formatSignedNumber(current.score - previous.score),
    color: trend === 'up' ? ('orange' as const) : undefined,
  };
  return (
    <Surface>
      <FigureRow
        figures={[
          createFigure(
            t('theaters.figures.riskScore'),
            riskScore,
            getPostureHue(theater),
          ),
          {
            label: t('theaters.figures.change'),
            ...(change ?? UNKNOWN_FIGURE),
          },
          createFigure(t('theaters.figures.events'), eventCount7d, 'blue'),
        ]}
      />
    </Surface>
  );
};
