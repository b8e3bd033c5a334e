export const LOCATION_DENIED_NOTICE = {
  icon: 'map-marker-off-outline',
  title: 'Location is turned off',
  message:
    'Pinfolio uses your location to find tags near you and fill in addresses. You can still browse and tag places without it.',
} as const;

export const POSITION_UNAVAILABLE_MESSAGE = "Couldn't find your location";
