import {DAY_PALETTES, NIGHT_PALETTES} from '../../styles/landscapePalettes';
import {selectBySeed} from './selectBySeed';

// The option lists have coprime lengths so that every combination occurs.
const SUNS = [
  {cx: 230, cy: 58, r: 26},
  {cx: 160, cy: 48, r: 22},
  {cx: 268, cy: 42, r: 18},
  {cx: 104, cy: 38, r: 20},
  {cx: 204, cy: 54, r: 30},
  {cx: 246, cy: 36, r: 16},
  {cx: 184, cy: 38, r: 18},
];

// The upper edges of the far, middle and near ridges.
const RIDGE_SETS = [
  [
    'M0 62C50 30 96 40 146 62S240 86 290 60 360 44 390 52',
    'M0 92C60 66 130 76 200 92S330 76 390 84',
    'M0 112C90 92 170 104 250 116S350 104 390 108',
  ],
  [
    'M0 48C44 70 84 72 132 54S214 50 262 66 350 40 390 46',
    'M0 80C70 100 130 74 200 84S330 90 390 74',
    'M0 104C80 96 170 110 250 116S350 100 390 104',
  ],
  [
    'M0 70C40 62 60 36 104 48S180 80 240 68 340 28 390 58',
    'M0 86C50 72 110 94 180 88S320 72 390 90',
    'M0 114C70 104 150 96 250 114S350 110 390 102',
  ],
  [
    'M0 40C60 34 110 72 176 70S270 44 320 52 370 64 390 62',
    'M0 74C70 70 120 96 200 90S330 82 390 78',
    'M0 108C100 98 160 112 250 114S350 106 390 112',
  ],
];

/** Returns the palette, sun and ridges for `seed`, or the original drawing without one. */
export function getLandscapeScene({seed, isNight}) {
  return {
    palette: selectBySeed(isNight ? NIGHT_PALETTES : DAY_PALETTES, seed),
    sun: selectBySeed(SUNS, seed),
    ridges: selectBySeed(RIDGE_SETS, seed),
  };
}
