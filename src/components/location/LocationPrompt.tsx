import type { PositionRequest } from '../../hooks/usePositionRequest';
import { useServices } from '../../services/ServicesContext';
import { StatePlaceholder } from '../common/StatePlaceholder';
import { LOCATION_DENIED_NOTICE, POSITION_UNAVAILABLE_MESSAGE } from './locationMessages';

interface LocationPromptProps {
  request: PositionRequest;
}

/** Replaces content that needs the device position while that position is unknown. */
export function LocationPrompt({ request: { status, requestPosition } }: LocationPromptProps) {
  const { links } = useServices();
  if (status === 'permissionDenied') {
    return (
      <StatePlaceholder
        {...LOCATION_DENIED_NOTICE}
        action={{ label: 'Open Settings', onPress: () => void links.openSystemSettings() }}
      />
    );
  }
  if (status === 'positionUnavailable') {
    return (
      <StatePlaceholder
        icon="crosshairs-question"
        hue="warning"
        title={POSITION_UNAVAILABLE_MESSAGE}
        message="Check that location services are on, then try again."
        action={{ label: 'Try again', onPress: requestPosition }}
      />
    );
  }
  return (
    <StatePlaceholder
      icon="near-me"
      hue="info"
      title="See what's around you"
      message="Pinfolio uses your location to find tags near you."
      action={{ label: 'Use my location', onPress: requestPosition, isBusy: status === 'locating' }}
    />
  );
}
