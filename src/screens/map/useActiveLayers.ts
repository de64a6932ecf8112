import { useState } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectDefaultLayers } from '../../store/selectors/mapSelectors';
import type { MapLayer } from '../../types/map.types';
import { toggleItem } from '../../utils/collections';

/** The layers start from the default, and return to it whenever the default changes. */
export const useActiveLayers = () => {
  const defaultLayers = useAppSelector(selectDefaultLayers);
  const [appliedDefault, setAppliedDefault] = useState(defaultLayers);
  const [activeLayers, setActiveLayers] = useState(defaultLayers);

  if (appliedDefault !== defaultLayers) {
    setAppliedDefault(defaultLayers);
    setActiveLayers(defaultLayers);
  }

  return {
    activeLayers,
    toggleLayer: (layer: MapLayer) =>
      setActiveLayers(layers => toggleItem(layers, layer)),
    resetLayers: () => setActiveLayers(defaultLayers),
  };
};
