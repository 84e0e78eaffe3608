/**
 * A cell is `{precision, cellLat, cellLng}`: a row index from the south pole and
 * a column index from the antimeridian. Rows have fewer columns toward the
 * poles, so a cell has the same width at every latitude.
 */
export const KM_PER_DEGREE = 111.2;
export const CELL_SIZES_KM = {approximate: 5, city: 25};
export const MAP_PRECISIONS = Object.keys(CELL_SIZES_KM);

/** Returns the length of a degree of longitude at `latitude`, relative to the equator. */
export function getLongitudeScale(latitude) {
  return Math.cos((latitude * Math.PI) / 180);
}

function wrapValue(value, period) {
  return ((value % period) + period) % period;
}

export function wrapLongitude(longitude) {
  return wrapValue(longitude + 180, 360) - 180;
}

function getRowCount(precision) {
  return Math.round((180 * KM_PER_DEGREE) / CELL_SIZES_KM[precision]);
}

function getRowLatitude({precision, cellLat}) {
  return ((cellLat + 0.5) / getRowCount(precision)) * 180 - 90;
}

function getColumnCount(row) {
  return Math.round(
    2 * getRowCount(row.precision) * getLongitudeScale(getRowLatitude(row)),
  );
}

export function roundToCell({latitude, longitude}, precision) {
  const rowCount = getRowCount(precision);
  const cellLat = Math.min(
    Math.floor(((latitude + 90) / 180) * rowCount),
    rowCount - 1,
  );
  const columnCount = getColumnCount({precision, cellLat});
  const cellLng =
    Math.floor(((longitude + 180) / 360) * columnCount) % columnCount;
  return {precision, cellLat, cellLng};
}

export function getCellCenter(cell) {
  return {
    latitude: getRowLatitude(cell),
    longitude: ((cell.cellLng + 0.5) / getColumnCount(cell)) * 360 - 180,
  };
}

export function isCellInGrid(cell) {
  return (
    cell.cellLat < getRowCount(cell.precision) &&
    cell.cellLng < getColumnCount(cell)
  );
}

/** Returns the first and last of the cells of `cellDegrees` that are centered within `delta` around `offset`. */
function getIndexRange({offset, delta, cellDegrees}) {
  return [
    Math.round((offset - delta / 2) / cellDegrees),
    Math.round((offset + delta / 2) / cellDegrees) - 1,
  ];
}

function listRowRanges(row, {longitude, longitudeDelta}) {
  const columnCount = getColumnCount(row);
  const [firstIndex, lastIndex] = getIndexRange({
    offset: longitude + 180,
    delta: longitudeDelta,
    cellDegrees: 360 / columnCount,
  });
  // A range that crosses the antimeridian continues at the other end of the row.
  return [-columnCount, 0, columnCount]
    .map((shift) => ({
      ...row,
      minCellLng: Math.max(firstIndex + shift, 0),
      maxCellLng: Math.min(lastIndex + shift, columnCount - 1),
    }))
    .filter(({minCellLng, maxCellLng}) => minCellLng <= maxCellLng);
}

/** Returns the cells centered in `region` as ranges of `{precision, cellLat, minCellLng, maxCellLng}`. */
export function listCellRanges(region) {
  const ranges = [];
  for (const precision of MAP_PRECISIONS) {
    const rowCount = getRowCount(precision);
    const [firstIndex, lastIndex] = getIndexRange({
      offset: region.latitude + 90,
      delta: region.latitudeDelta,
      cellDegrees: 180 / rowCount,
    });
    const maxCellLat = Math.min(lastIndex, rowCount - 1);
    for (
      let cellLat = Math.max(firstIndex, 0);
      cellLat <= maxCellLat;
      cellLat += 1
    ) {
      ranges.push(...listRowRanges({precision, cellLat}, region));
    }
  }
  return ranges;
}
