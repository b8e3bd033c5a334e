import type { MapPalette } from '../services/map';
import { type Colors, darkColors, lightColors } from './colors';
import { durations, radii, spacing, typography } from './tokens';

export type ThemeName = 'light' | 'dark';

export interface Theme {
  name: ThemeName;
  isDark: boolean;
  colors: Colors;
  typography: typeof typography;
  spacing: typeof spacing;
  radii: typeof radii;
  durations: typeof durations;
  elevations: Record<'elevation1' | 'elevation2' | 'elevation3', { boxShadow: string }>;
  mapPalette: MapPalette;
}

const sharedTokens = { typography, spacing, radii, durations };

// A shadow is barely visible on a dark background. Unlike a border, this outline affects no layout.
const DARK_OUTLINE = '0 0 0 1px #4A423A';

export const themes: Record<ThemeName, Theme> = {
  light: {
    ...sharedTokens,
    name: 'light',
    isDark: false,
    colors: lightColors,
    elevations: {
      elevation1: { boxShadow: '0 1px 4px rgba(33, 26, 21, 0.12)' },
      elevation2: { boxShadow: '0 4px 14px rgba(33, 26, 21, 0.14)' },
      elevation3: { boxShadow: '0 10px 30px rgba(33, 26, 21, 0.2)' },
    },
    mapPalette: {
      land: '#F1EBE2',
      localRoad: '#FCFAF6',
      mainRoad: '#FFFFFF',
      mainRoadStroke: '#E2D9CC',
      park: '#D5E6C8',
      water: '#BBDAE8',
      label: '#5F5449',
    },
  },
  dark: {
    ...sharedTokens,
    name: 'dark',
    isDark: true,
    colors: darkColors,
    elevations: {
      elevation1: { boxShadow: `${DARK_OUTLINE}, 0 1px 4px rgba(0, 0, 0, 0.53)` },
      elevation2: { boxShadow: `${DARK_OUTLINE}, 0 4px 14px rgba(0, 0, 0, 0.53)` },
      elevation3: { boxShadow: `${DARK_OUTLINE}, 0 10px 30px rgba(0, 0, 0, 0.53)` },
    },
    mapPalette: {
      land: '#12100E',
      localRoad: '#1F1B18',
      mainRoad: '#2C2723',
      mainRoadStroke: null,
      park: '#17261B',
      water: '#13283A',
      label: '#A5998C',
    },
  },
};
