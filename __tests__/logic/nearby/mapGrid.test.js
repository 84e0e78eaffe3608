import {
  CELL_SIZES_KM,
  getCellCenter,
  isCellInGrid,
  listCellRanges,
  MAP_PRECISIONS,
  roundToCell,
} from '@streamside/functions/domain/mapGrid';
import {
  clampRegion,
  createSquareRegion,
  getDistanceKm,
} from '@streamside/functions/domain/mapRegions';
import fc from 'fast-check';

function assertForPositions(maxLatitude, checkPosition) {
  const positions = fc.record({
    latitude: fc
      .integer({min: -maxLatitude * 1e4, max: maxLatitude * 1e4})
      .map((value) => value / 1e4),
    longitude: fc
      .integer({min: -180e4, max: 180e4})
      .map((value) => value / 1e4),
  });
  fc.assert(fc.property(positions, checkPosition), {seed: 7, numRuns: 500});
}

describe.each(MAP_PRECISIONS)('a cell of precision %s', (precision) => {
  const sizeKm = CELL_SIZES_KM[precision];

  test('exists for every position, poles and antimeridian included', () => {
    assertForPositions(90, (position) => {
      expect(isCellInGrid(roundToCell(position, precision))).toBe(true);
    });
  });

  test('has the same width at every inhabited latitude', () => {
    assertForPositions(85, (position) => {
      const cell = roundToCell(position, precision);
      const widthKm = getDistanceKm(
        getCellCenter(cell),
        getCellCenter({...cell, cellLng: cell.cellLng + 1}),
      );

      expect(widthKm / sizeKm).toBeCloseTo(1, 1);
    });
  });

  test('is centered within half a diagonal of the position', () => {
    assertForPositions(85, (position) => {
      const center = getCellCenter(roundToCell(position, precision));

      expect(getDistanceKm(position, center)).toBeLessThan(sizeKm * 0.72);
    });
  });

  test('contains its own center', () => {
    assertForPositions(90, (position) => {
      const cell = roundToCell(position, precision);

      expect(roundToCell(getCellCenter(cell), precision)).toEqual(cell);
    });
  });
});

test('a region across the antimeridian includes both ends of a row', () => {
  const position = {latitude: -16.8, longitude: 179.99};
  const {cellLat, cellLng} = roundToCell(position, 'approximate');

  const ranges = listCellRanges(createSquareRegion(position, 30)).filter(
    (range) => range.cellLat === cellLat,
  );

  expect(ranges).toMatchObject([{minCellLng: 0}, {maxCellLng: cellLng}]);
});

test('a clamped region needs at most 100 queries anywhere', () => {
  assertForPositions(90, (position) => {
    const region = clampRegion({
      ...position,
      latitudeDelta: 180,
      longitudeDelta: 360,
    });

    expect(listCellRanges(region).length).toBeLessThanOrEqual(100);
  });
});
