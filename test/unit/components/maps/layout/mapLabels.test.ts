import { layOutLabels } from '../../../../../src/components/maps/layout/mapLabels';
import {
  createBox,
  getBoxCenter,
  intersectsBox,
} from '../../../../../src/domain/map/geometry';
import {
  toWorldPoint,
  unprojectPoint,
} from '../../../../../src/domain/map/projection';
import type { Position } from '../../../../../src/types/geo.types';
import type { MapFeature } from '../../../../../src/types/map.types';
import type { Viewport } from '../../../../../src/types/mapView.types';
import {
  buildCountryLocation,
  buildEnglishOverlays,
  buildIncident,
  buildViewport,
  formatCountry,
} from '../../../../mapBuilders';

const listLabels = (viewport: Viewport, incidents: MapFeature[] = []) =>
  layOutLabels(
    viewport,
    buildEnglishOverlays({ incidents }, viewport).markers,
    { formatCountry, formatAreaName: name => name },
  );

const listTexts = (center: Position, zoom: number, incidents?: MapFeature[]) =>
  listLabels(buildViewport(center, zoom), incidents).map(({ text }) => text);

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

  const labels = listLabels(viewport, [
    buildIncident(unprojectPoint(toWorldPoint(markerPx, viewport))),
  ]);

  expect(
    labels.filter(({ box }) => intersectsBox(box, createBox(markerPx, 20))),
  ).toEqual([]);
});

it.each([5, 6, 7])('names towns in Tibet at zoom %d', zoom => {
  const labels = listLabels(buildViewport([88, 31], zoom));

  expect(labels.filter(({ kind }) => kind === 'city').length).toBeGreaterThan(
    1,
  );
});

it.each([
  ['Red Sea', [39, 20]],
  ['Strait of\nHormuz', [56, 26]],
] as [string, Position][])('names the %j', (name, center) => {
  expect(listTexts(center, 5)).toContain(name);
});

it('names the location of an incident', () => {
  const incidents = [buildIncident({ locationName: 'Chornomorsk' })];

  expect(listTexts([30, 46], 5, incidents)).toContain('Chornomorsk');
});

it('does not name a cluster after a location with a minority of its stories', () => {
  const incidents = [
    buildIncident({ locationName: 'Chornomorsk', lat: 46.3, severity: 5 }),
    buildIncident(),
    buildIncident(),
  ];

  expect(listTexts([30, 46], 5, incidents)).not.toContain('Chornomorsk');
});

it('omits the name of a country that has a count', () => {
  const incidents = [buildIncident(buildCountryLocation('SD'))];

  expect(listTexts([30, 15], 5)).toContain('Sudan');
  expect(listTexts([30, 15], 5, incidents)).not.toContain('Sudan');
});
