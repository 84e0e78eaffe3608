const SHARED_COLORS = {
  heroSurface: '#0A4F4A',
  onHero: '#FFFFFF',
  onHeroVariant: '#CFE3DD',
  heroAccent: '#EBC577',
  heroOutline: '#85A7A5',
  heroButton: '#FAFCFB',
  transparent: 'transparent',
  scrim: '#000000',
  photoScrim: 'rgba(0, 0, 0, 0.6)',
  recording: '#E5484D',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#E4EEEA',
  surface: '#FAFCFB',
  surfaceVariant: '#F2F6F5',
  primary: '#0D7069',
  onPrimary: '#FFFFFF',
  primaryContainer: '#C8DAD3',
  onPrimaryContainer: '#08453F',
  onSurface: '#1D302E',
  onSurfaceVariant: '#505D69',
  outline: '#6A8784',
  outlineVariant: '#D8E4DF',
  accent: '#7F5510',
  accentContainer: '#F7EBD0',
  error: '#A3392F',
  onError: '#FFFFFF',
  errorContainer: '#F8E1DD',
  onErrorContainer: '#7A251D',
  inverseSurface: '#1D302E',
  inverseOnSurface: '#E6EFEC',
  inversePrimary: '#74CFC2',
  shadow: '#0A4F4A',
  backdrop: 'rgba(8, 30, 28, 0.5)',
  prayer: '#0D7069',
  bible: '#35618F',
  journaling: '#75569A',
  serving: '#A04E32',
  fasting: '#566B2B',
  worship: '#86600F',
  custom: '#505D69',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#0E1918',
  surface: '#172625',
  surfaceVariant: '#1F312F',
  primary: '#74CFC2',
  onPrimary: '#06302C',
  primaryContainer: '#23463F',
  onPrimaryContainer: '#C8EDE5',
  onSurface: '#E6EFEC',
  onSurfaceVariant: '#A9BCB9',
  outline: '#6F8C88',
  outlineVariant: '#273B39',
  accent: '#EBC577',
  accentContainer: '#3A2F17',
  error: '#F2A69C',
  onError: '#46120C',
  errorContainer: '#43211D',
  onErrorContainer: '#F9D5D0',
  inverseSurface: '#E6EFEC',
  inverseOnSurface: '#1D302E',
  inversePrimary: '#0D7069',
  shadow: '#000000',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  prayer: '#74CFC2',
  bible: '#9CC2EA',
  journaling: '#C7AEE6',
  serving: '#F0AC92',
  fasting: '#B9D083',
  worship: '#EBC577',
  custom: '#A9BCB9',
};

/** Returns `hexColor` (#RRGGBB) with an alpha channel of `opacity` (0-1). */
export function applyOpacity(hexColor, opacity) {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
