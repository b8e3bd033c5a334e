import { StyleSheet, View } from 'react-native';
import { CircleIconButton } from '../../../components/common/CircleIconButton';
import { ToggleChip } from '../../../components/common/ToggleChip';
import { spacing } from '../../../styles/tokens';
import type { MapController } from '../hooks/useMapController';

interface ModeControlsProps {
  controller: MapController;
}

export function ModeControls({ controller }: ModeControlsProps) {
  const { mode, positionRequest, toggleNear, togglePopular, createTag } = controller;
  return (
    <View style={styles.row}>
      <View style={styles.chips}>
        <ToggleChip
          label="Near me"
          icon="near-me"
          iconColor="infoFg"
          variant="mode"
          isElevated
          isSelected={mode.type === 'near'}
          isBusy={positionRequest.status === 'locating'}
          onPress={toggleNear}
        />
        <ToggleChip
          label="Popular here"
          icon="fire"
          iconColor="accentFg"
          variant="mode"
          isElevated
          isSelected={mode.type === 'popular'}
          onPress={togglePopular}
        />
      </View>
      <CircleIconButton
        icon="plus"
        label="Tag a place"
        variant="accent"
        size={56}
        onPress={createTag}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    paddingHorizontal: spacing.space16,
    pointerEvents: 'box-none',
  },
  chips: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.space8,
    pointerEvents: 'box-none',
  },
});
