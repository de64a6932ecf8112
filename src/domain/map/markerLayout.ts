import { sum } from 'd3-array';
import type { MapMarker, Point, Viewport } from '../../types/mapView.types';
import { groupBy } from '../../utils/collections';
import { isWithinDistance } from './geometry';
import { toScreenPoint, toWorldPoint } from './projection';

const MIN_SEPARATION_PX = 28;
const MERGE_DISTANCE_PX = 36;
const MAX_SHIFT_PX = 30;
const SHIFT_DIRECTION_COUNT = 8;
/** Markers that are further apart cannot collide, even after a shift. */
const NEIGHBOR_DISTANCE_PX = MIN_SEPARATION_PX + MAX_SHIFT_PX;

/** The shifts that a covered marker tries, shortest first. */
const SHIFTS_PX = [MAX_SHIFT_PX / 2, MAX_SHIFT_PX].flatMap(distance =>
  Array.from({ length: SHIFT_DIRECTION_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / SHIFT_DIRECTION_COUNT;
    return { x: distance * Math.cos(angle), y: distance * Math.sin(angle) };
  }),
);

const findFreePoint = (
  origin: Point,
  occupiedPoints: readonly Point[],
  { width, height }: Viewport,
): Point => {
  const neighbors = occupiedPoints.filter(other =>
    isWithinDistance(origin, other, NEIGHBOR_DISTANCE_PX),
  );
  const isFree = (point: Point) =>
    !neighbors.some(other => isWithinDistance(point, other, MIN_SEPARATION_PX));
  const isOnScreen = ({ x, y }: Point) =>
    x >= 0 && y >= 0 && x <= width && y <= height;
  if (isFree(origin)) {
    return origin;
  }
  return (
    SHIFTS_PX.map(({ x, y }) => ({ x: origin.x + x, y: origin.y + y })).find(
      point => isOnScreen(point) && isFree(point),
    ) ?? origin
  );
};

/** Shifts markers that would hide one another. Clusters move first, since their position is only an average. */
export const separateMarkers = (
  markers: readonly MapMarker[],
  viewport: Viewport,
): MapMarker[] => {
  const pointsByRow = new Map<number, Point[]>();
  const getRowIndex = ({ y }: Point) => Math.floor(y / NEIGHBOR_DISTANCE_PX);
  const getRow = (rowIndex: number) => pointsByRow.get(rowIndex) ?? [];

  return [
    ...markers.filter(marker => marker.features.length === 1),
    ...markers.filter(marker => marker.features.length > 1),
  ].map(marker => {
    const origin = toScreenPoint(marker, viewport);
    const rowIndex = getRowIndex(origin);
    const occupiedPoints = getRow(rowIndex).concat(
      getRow(rowIndex - 1),
      getRow(rowIndex + 1),
    );
    const point = findFreePoint(origin, occupiedPoints, viewport);
    pointsByRow.set(
      getRowIndex(point),
      getRow(getRowIndex(point)).concat(point),
    );
    return point === origin
      ? marker
      : { ...marker, ...toWorldPoint(point, viewport) };
  });
};

const sumCounts = (markers: readonly { count: number }[]): number =>
  sum(markers, ({ count }) => count);

/** Adds each marker to the largest marker that it overlaps. `majoritySymbol` has over half of the merged count. */
export const mergeMarkers = <
  Marker extends Point & { count: number; symbol: unknown },
>(
  markers: readonly Marker[],
  viewport: Viewport,
) => {
  const groups: { point: Point; members: Marker[] }[] = [];
  for (const marker of [...markers].sort((a, b) => b.count - a.count)) {
    const point = toScreenPoint(marker, viewport);
    const group = groups.find(other =>
      isWithinDistance(point, other.point, MERGE_DISTANCE_PX),
    );
    if (group) {
      group.members.push(marker);
    } else {
      groups.push({ point, members: [marker] });
    }
  }
  return groups.map(({ members }) => {
    const count = sumCounts(members);
    const majority = Array.from(
      groupBy(members, ({ symbol }) => symbol).values(),
    ).find(group => sumCounts(group) > count / 2);
    const majoritySymbol: Marker['symbol'] | undefined = majority?.[0].symbol;
    return { ...members[0], count, majoritySymbol };
  });
};
