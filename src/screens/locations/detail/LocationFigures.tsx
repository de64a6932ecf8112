import { FigureRow } from '../../../components/common/FigureRow';
import { Surface } from '../../../components/common/Surface';
import { useCountFigure } from '../../../components/coverage/useCountFigure';
import { useTranslation } from '../../../contexts/TranslationContext';
import type { LocationDetail } from '../../../domain/locations/buildLocationDetail';
import type { Coverage } from '../../../types/coverage.types';

interface LocationFiguresProps {
  detail: LocationDetail;
  coverage: Coverage;
}

export const LocationFigures = ({
  detail: { stories, seriousCount, publisherCount },
  coverage,
}: LocationFiguresProps) => {
  const { t } = useTranslation();
  const createFigure = useCountFigure(coverage.isProvisional);
  // Without any report, "0 serious" would state what no source has established.
  const knownSeriousCount = stories.length > 0 ? seriousCount : null;
  return (
    <Surface>
      <FigureRow
        figures={[
          createFigure(
            t('locations.figures.serious'),
            knownSeriousCount,
            seriousCount > 0 ? 'red' : undefined,
          ),
          createFigure(t('locations.figures.stories'), stories.length),
          createFigure(t('locations.figures.publishers'), publisherCount),
        ]}
      />
    </Surface>
  );
};
