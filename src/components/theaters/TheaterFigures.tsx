import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../contexts/FormattersContext';
import { POSTURE_HUES } from '../../theme/symbols';
import type { ColorName } from '../../theme/themes';
import type { Theater, Trend } from '../../types/theater.types';
import { FigureRow } from '../common/FigureRow';
import { Surface } from '../common/Surface';
import { UNKNOWN_FIGURE } from '../common/unknownFigure';

const TREND_COLORS: Record<Trend, ColorName> = {
  up: 'orange',
  flat: 'text',
  down: 'green',
};

export const TheaterFigures = ({ theater }: { theater: Theater }) => {
  const { t } = useTranslation();
  const { formatNumber, formatSignedNumber } = useFormatters();
  const { riskScore, posture, scoreChange, trend, eventCount7d } = theater;
  const change =
    scoreChange === null
      ? UNKNOWN_FIGURE
      : { value: formatSignedNumber(scoreChange), color: TREND_COLORS[trend] };
  return (
    <Surface>
      <FigureRow
        figures={[
          {
            label: t('theaters.figures.riskScore'),
            value: formatNumber(riskScore),
            color: POSTURE_HUES[posture],
          },
          { label: t('theaters.figures.change'), ...change },
          {
            label: t('theaters.figures.events'),
            value: formatNumber(eventCount7d),
            color: 'blue',
          },
        ]}
      />
    </Surface>
  );
};
