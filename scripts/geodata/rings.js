/** Must equal PATH_EXTENT in src/domain/map/projection.ts. */
export const PATH_EXTENT = 65_536;

export const projectRing = ring =>
  ring.map(([lon, lat]) =>
    [
      lon / 360 + 0.5,
      0.5 - Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI),
    ].map(value => Math.round(value * PATH_EXTENT)),
  );

export const computeBox = ring => {
  const xs = ring.map(([x]) => x);
  const ys = ring.map(([, y]) => y);
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
};

export const isInsideRing = ([x, y], ring) =>
  ring.slice(1).filter(([x2, y2], index) => {
    const [x1, y1] = ring[index];
    return y1 > y !== y2 > y && x < x1 + ((y - y1) * (x2 - x1)) / (y2 - y1);
  }).length %
    2 ===
  1;
