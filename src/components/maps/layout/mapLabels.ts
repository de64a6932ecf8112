import type { Formatters } from '../../../i18n/formatters';
import type { Box, MapMarker, Viewport } from '../../../types/mapView.types';
import { listCountryCandidates } from './countryNames';
import type { LabelCandidate } from './labelCandidate';
import { createOccupiedArea } from './occupiedArea';
import {
  listCityCandidates,
  listSeaCandidates,
  listSiteCandidates,
} from './toponymNames';

export interface MapLabel extends Pick<LabelCandidate, 'kind' | 'text'> {
  /** In screen pixels. A city is at the middle of the left edge. */
  box: Box;
}

/** Names locations in order of priority, each once, where the text covers no other name and no marker. */
export const layOutLabels = (
  viewport: Viewport,
  markers: readonly MapMarker[],
  {
    formatCountry,
    formatAreaName,
  }: Pick<Formatters, 'formatCountry' | 'formatAreaName'>,
): MapLabel[] => {
  const area = createOccupiedArea(viewport, markers);
  const labelsByName = new Map<string, MapLabel>();
  [
    ...listSiteCandidates(viewport, markers, formatAreaName),
    ...listCountryCandidates(viewport, markers, formatCountry),
    ...listSeaCandidates(viewport, formatAreaName),
    ...listCityCandidates(viewport),
  ].forEach(({ kind, text, origin, size, offsets }) => {
    const name = text.replace('\n', ' ');
    const reservation =
      !labelsByName.has(name) && area.reserveBox(origin, size, offsets);
    if (reservation) {
      labelsByName.set(name, { kind, text, box: reservation.box });
    }
  });
  return Array.from(labelsByName.values());
};
