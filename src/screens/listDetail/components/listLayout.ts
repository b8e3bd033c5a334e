import { radii } from '../../../styles/tokens';

export const MAP_HEIGHT = 280;
/** The height of the strip at the bottom of the map that the rounded panel covers. */
export const PANEL_OVERLAP = radii.radius28;
export const TOOLBAR_HEIGHT = 52;
export const ROW_THUMBNAIL_SIZE = 60;
