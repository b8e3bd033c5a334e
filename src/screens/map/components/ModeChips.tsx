import { useWindowDimensions } from 'react-native';
import { ToggleChip } from '../../../components/common/ToggleChip';
import type { MapController } from '../hooks/useMapController';

/** On a narrower screen, two full-size chips and "+" do not fit in one row. */
const MIN_FULL_SIZE_WIDTH = 350;

interface ModeChipsProps {
  controller: MapController;
}

export function ModeChips({ controller }: ModeChipsProps) {
  const { mode, positionRequest, isListVisible, toggleNear, togglePopular } = controller;
  const isNarrow = useWindowDimensions().width < MIN_FULL_SIZE_WIDTH;
  const variant = isListVisible || isNarrow ? 'chip' : 'mode';
  return (
    <>
      <ToggleChip
        label="Near me"
        icon="near-me"
        iconColor="infoFg"
        variant={variant}
        isElevated={!isListVisible}
        isSelected={mode.type === 'near'}
        isBusy={positionRequest.status === 'locating'}
        onPress={toggleNear}
      />
      <ToggleChip
        label="Popular here"
        icon="fire"
        iconColor="accentFg"
        variant={variant}
        isElevated={!isListVisible}
        isSelected={mode.type === 'popular'}
        onPress={togglePopular}
      />
    </>
  );
}
