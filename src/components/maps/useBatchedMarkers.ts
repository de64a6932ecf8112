import { useEffect, useState } from 'react';
import type { MapMarker } from '../../types/mapView.types';
import { hasEqualItems } from '../../utils/hasEqualItems';
import { areMarkersEqual } from './layout/markers';

/** This many markers render within one frame. */
export const MARKER_BATCH_SIZE = 8;

/** Moves `renderedMarkers` towards `markers`: removes every obsolete one, and adds or updates one batch. */
export const applyMarkerBatch = (
  renderedMarkers: readonly MapMarker[],
  markers: readonly MapMarker[],
): MapMarker[] => {
  const renderedById = new Map(
    renderedMarkers.map(marker => [marker.lead.id, marker]),
  );
  let changeCount = 0;
  return markers.flatMap(marker => {
    const rendered = renderedById.get(marker.lead.id);
    if (rendered && areMarkersEqual(rendered, marker)) {
      return rendered;
    }
    changeCount++;
    return changeCount <= MARKER_BATCH_SIZE ? marker : (rendered ?? []);
  });
};

/** Follows `markers` by one batch a frame, since a zoom can change all of them at once. */
export const useBatchedMarkers = (
  markers: readonly MapMarker[],
): MapMarker[] => {
  const [renderedMarkers, setRenderedMarkers] = useState<MapMarker[]>([]);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => {
      const nextMarkers = applyMarkerBatch(renderedMarkers, markers);
      if (!hasEqualItems(nextMarkers, renderedMarkers)) {
        setRenderedMarkers(nextMarkers);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [renderedMarkers, markers]);
  return renderedMarkers;
};
