import {getLandscapeScene} from '../../components/media/landscapeScene';
import {
  DAY_PALETTES,
  MORNING_PALETTE,
  NIGHT_PALETTES,
} from '../../styles/landscapePalettes';

test('a scene without a seed uses the morning palette', () => {
  expect(getLandscapeScene({isNight: false}).palette).toBe(MORNING_PALETTE);
});

test('a night scene uses a night palette', () => {
  expect(NIGHT_PALETTES).toContain(
    getLandscapeScene({seed: 'group-1', isNight: true}).palette,
  );
});

test('a seed selects the same palette index by day and by night', () => {
  const seeds = ['a', 'b', 'c', 'd', 'e'];
  const listIndexes = (palettes, isNight) =>
    seeds.map((seed) =>
      palettes.indexOf(getLandscapeScene({seed, isNight}).palette),
    );

  expect(listIndexes(NIGHT_PALETTES, true)).toEqual(
    listIndexes(DAY_PALETTES, false),
  );
});

test('seven consecutive dates give seven different scenes', () => {
  const scenes = [1, 2, 3, 4, 5, 6, 7].map((day) =>
    JSON.stringify(getLandscapeScene({seed: `2027-01-0${day}`})),
  );

  expect(new Set(scenes).size).toBe(7);
});
