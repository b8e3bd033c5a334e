import { ToggleChip } from '../../../components/common/ToggleChip';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import type { MapController } from '../hooks/useMapController';

interface ModeChipsProps {
  controller: MapController;
}

export function ModeChips({ controller }: ModeChipsProps) {
  const { mode, positionRequest, isListVisible, toggleNear, togglePopular } = controller;
  const isNarrow = useIsNarrowWindow();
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
