export const MORNING_PALETTE = {
  sky: '#F9E7C4',
  horizon: '#DCE9DF',
  sun: '#F2C572',
  ridges: ['#A9C6BE', '#6FA39B', '#2C7F77'],
  stream: '#E9F3EE',
  foreground: '#0A4F4A',
};

const LAKE_PALETTE = {
  sky: '#CFE2F0',
  horizon: '#F1EEDF',
  sun: '#F5D58F',
  ridges: ['#AFC6D8', '#7B9FBE', '#47749E'],
  stream: '#EAF2F8',
  foreground: '#1E4062',
};

const DUSK_PALETTE = {
  sky: '#E0D3EC',
  horizon: '#F8E0D2',
  sun: '#F2B98A',
  ridges: ['#C3B3D3', '#9985B5', '#6D5891'],
  stream: '#F3ECF6',
  foreground: '#3A2D57',
};

const CLAY_PALETTE = {
  sky: '#F8DCC4',
  horizon: '#F7ECD8',
  sun: '#EFB064',
  ridges: ['#E2BBA0', '#C98F6F', '#A66345'],
  stream: '#FAF0E6',
  foreground: '#5C2E1E',
};

const MEADOW_PALETTE = {
  sky: '#F5EDC8',
  horizon: '#E6ECD4',
  sun: '#EFC768',
  ridges: ['#C0CDA0', '#93AA6E', '#627F44'],
  stream: '#F0F5E6',
  foreground: '#2F4620',
};

export const NIGHT_PALETTE = {
  sky: '#10262E',
  horizon: '#1E4644',
  sun: '#EFE2BD',
  ridges: ['#24504D', '#1B413E', '#13322F'],
  stream: '#5F948D',
  foreground: '#0A211F',
};

const MIDNIGHT_PALETTE = {
  sky: '#121E33',
  horizon: '#243C58',
  sun: '#EFE2BD',
  ridges: ['#2B4764', '#213952', '#182B40'],
  stream: '#6488AB',
  foreground: '#0E1B2B',
};

const TWILIGHT_PALETTE = {
  sky: '#1D1930',
  horizon: '#3B3153',
  sun: '#F1DCC2',
  ridges: ['#43395F', '#352C4D', '#28213C'],
  stream: '#8577A6',
  foreground: '#191428',
};

const EMBER_PALETTE = {
  sky: '#281A1C',
  horizon: '#503329',
  sun: '#F1DCC2',
  ridges: ['#5A3B2E', '#482E24', '#36221B'],
  stream: '#A67F68',
  foreground: '#231511',
};

const FOREST_PALETTE = {
  sky: '#16221C',
  horizon: '#324429',
  sun: '#EFE2BD',
  ridges: ['#3B4E2D', '#2F4024', '#23311B'],
  stream: '#80966A',
  foreground: '#151F10',
};

// Palettes at the same index share a hue, so a cover keeps it in both color schemes.
export const DAY_PALETTES = [
  MORNING_PALETTE,
  LAKE_PALETTE,
  DUSK_PALETTE,
  CLAY_PALETTE,
  MEADOW_PALETTE,
];
export const NIGHT_PALETTES = [
  NIGHT_PALETTE,
  MIDNIGHT_PALETTE,
  TWILIGHT_PALETTE,
  EMBER_PALETTE,
  FOREST_PALETTE,
];
