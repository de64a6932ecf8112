import { getCountryName } from '../../../../src/domain/geo/countries';
import {
  createBox,
  getBoxCenter,
  intersectsBox,
} from '../../../../src/domain/map/geometry';
import { layOutLabels } from '../../../../src/domain/map/mapLabels';
import { toWorldPoint } from '../../../../src/domain/map/projection';
import type { Position } from '../../../../src/types/geo.types';
import type { Point, Viewport } from '../../../../src/types/mapView.types';
import { buildViewport } from '../../../mapBuilders';

const listLabels = (viewport: Viewport, markers: Point[] = []) => {
  const { countries, cities } = layOutLabels(viewport, markers, code =>
    getCountryName(code, 'en'),
  );
  return [...countries, ...cities];
};

const listTexts = (center: Position, zoom: number) =>
  listLabels(buildViewport(center, zoom)).map(({ text }) => text);

it.each(['Lebanon', 'Damascus'])('names %s only at a close zoom', name => {
  expect(listTexts([36, 34], 3)).not.toContain(name);
  expect(listTexts([36, 34], 7)).toContain(name);
});

it('breaks a long name into two lines', () => {
  expect(listTexts([45, 24], 4)).toContain('Saudi\nArabia');
});

it('names a large country whose center is out of view', () => {
  expect(listTexts([127, -25], 7)).toContain('Australia');
});

it.each([1, 3, 4.5, 6])('overlaps no two labels at zoom %d', zoom => {
  const labels = listLabels(buildViewport([15, 48], zoom));

  const overlappingLabels = labels.filter(label =>
    labels.some(
      other => other !== label && intersectsBox(label.box, other.box),
    ),
  );

  expect(labels.length).toBeGreaterThan(1);
  expect(overlappingLabels).toEqual([]);
});

it('puts no label under a marker', () => {
  const viewport = buildViewport([20, 25], 4);
  const markerPx = getBoxCenter(listLabels(viewport)[0].box);

  const labels = listLabels(viewport, [toWorldPoint(markerPx, viewport)]);

  expect(
    labels.filter(({ box }) => intersectsBox(box, createBox(markerPx, 30))),
  ).toEqual([]);
});
