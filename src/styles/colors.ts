export const lightColors = {
  bgScreen: '#FFFDFB',
  bgElevated: '#FFFFFF',
  bgInset: '#F5F0EA',
  bgInverse: '#211A15',
  bgPlaceholder: '#E9E1D7',
  bgPhotoOverlay: 'rgba(0, 0, 0, 0.6)',
  bgPhotoViewer: '#000000',
  bgScrim: 'rgba(0, 0, 0, 0.47)',

  fgDefault: '#211A15',
  fgSecondary: '#5F5449',
  fgTertiary: '#73675B',
  fgInverse: '#FFFFFF',
  // White on accentFill has a contrast ratio below 2.5.
  fgOnAccent: '#2A1006',
  fgOnPhoto: '#FFFFFF',

  strokeSubtle: '#EAE2D8',
  strokeControl: '#928576',
  strokeMarker: '#FFFFFF',

  accentFill: '#FF7F50',
  accentHalo: 'rgba(255, 127, 80, 0.22)',
  clusterHalo: 'rgba(33, 26, 21, 0.18)',
  positionFill: '#2F7FEA',
  positionHalo: 'rgba(47, 127, 234, 0.2)',
  ratingFill: '#D67B00',
  searchAreaFill: 'rgba(255, 127, 80, 0.12)',
  transparent: 'transparent',

  accentFg: '#B53C10',
  accentBg: '#FFECE3',
  restaurantFg: '#B53C10',
  restaurantBg: '#FFECE3',
  placeFg: '#0A6F66',
  placeBg: '#DEF3EF',
  historicalFg: '#6A45BE',
  historicalBg: '#EFE9FC',
  infoFg: '#1C5FB4',
  infoBg: '#E7F0FC',
  successFg: '#256D38',
  successBg: '#E5F4E7',
  warningFg: '#855400',
  warningBg: '#FDF1D6',
  dangerFg: '#BA1F33',
  dangerBg: '#FDEBEC',
  neutralFg: '#5F5449',
  neutralBg: '#F5F0EA',
};

export type Colors = typeof lightColors;
export type ColorToken = keyof Colors;

/** A hue has a foreground token, `${hue}Fg`, and a tint token, `${hue}Bg`. */
export type Hue =
  | 'accent'
  | 'restaurant'
  | 'place'
  | 'historical'
  | 'info'
  | 'success'
  | 'warning'
  | 'danger'
  | 'neutral';

export const darkColors: Colors = {
  bgScreen: '#14110F',
  bgElevated: '#211D1A',
  bgInset: '#2C2723',
  bgInverse: '#F6F0E9',
  bgPlaceholder: '#38322C',
  bgPhotoOverlay: 'rgba(0, 0, 0, 0.6)',
  bgPhotoViewer: '#000000',
  bgScrim: 'rgba(0, 0, 0, 0.6)',

  fgDefault: '#F6F0E9',
  fgSecondary: '#C6BBAF',
  fgTertiary: '#A5998C',
  fgInverse: '#1A1410',
  fgOnAccent: '#2A1006',
  fgOnPhoto: '#FFFFFF',

  strokeSubtle: '#38322C',
  strokeControl: '#82776B',
  strokeMarker: '#F6F0E9',

  accentFill: '#FF8F66',
  accentHalo: 'rgba(255, 143, 102, 0.22)',
  clusterHalo: 'rgba(246, 240, 233, 0.18)',
  positionFill: '#2F7FEA',
  positionHalo: 'rgba(47, 127, 234, 0.24)',
  ratingFill: '#F5B83D',
  searchAreaFill: 'rgba(255, 143, 102, 0.12)',
  transparent: 'transparent',

  accentFg: '#FFA07C',
  accentBg: '#3E241A',
  restaurantFg: '#FFA07C',
  restaurantBg: '#3E241A',
  placeFg: '#62D2C3',
  placeBg: '#12312D',
  historicalFg: '#BEA6F7',
  historicalBg: '#2C2443',
  infoFg: '#8FBDFA',
  infoBg: '#1A2A40',
  successFg: '#82D197',
  successBg: '#1A3021',
  warningFg: '#F2C062',
  warningBg: '#382B12',
  dangerFg: '#FF949B',
  dangerBg: '#401D20',
  neutralFg: '#C6BBAF',
  neutralBg: '#2C2723',
};
