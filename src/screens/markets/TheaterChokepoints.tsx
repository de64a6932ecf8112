import { Section } from '../../components/common/Section';
import { CHOKEPOINTS, REFERENCE_YEAR } from '../../config/chokepoints';
import { useTranslation } from '../../contexts/TranslationContext';
import type { TheaterId } from '../../types/theater.types';
import { ChokepointList } from './ChokepointList';

/** Renders nothing for a theater without a chokepoint. */
export const TheaterChokepoints = ({ theaterId }: { theaterId: TheaterId }) => {
  const { t } = useTranslation();
  const definitions = CHOKEPOINTS.filter(({ theaterIds }) =>
    theaterIds.includes(theaterId),
  );
  if (definitions.length === 0) {
    return null;
  }
  return (
    <Section title={t('shipping.theaterTitle', { year: REFERENCE_YEAR })}>
      <ChokepointList definitions={definitions} />
    </Section>
  );
};
