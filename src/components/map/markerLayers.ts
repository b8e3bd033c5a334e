export const MARKER_Z_INDEX = {
  devicePosition: 1,
  pin: 2,
  cluster: 3,
  selectedPin: 4,
  selectedCluster: 5,
} as const;
