import { spacing } from '../../../styles/tokens';

/** Each cell of the grid has half of the column gap on either side. */
export const CELL_PADDING = spacing.space12 / 2;
