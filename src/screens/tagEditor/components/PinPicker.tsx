import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Category } from '../../../api/generated';
import { Overlay } from '../../../components/common/Overlay';
import { TextButton } from '../../../components/common/TextButton';
import { ThemedText } from '../../../components/common/ThemedText';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { PIN_DIAMETERS, TagPin } from '../../../components/map/TagPin';
import { ThemedMapView } from '../../../components/map/ThemedMapView';
import {
  type Bbox,
  buildCircleBbox,
  computeDistanceMeters,
  type Coordinates,
  type Viewport,
  WORLD_BBOX,
} from '../../../domain/geometry';
import { selectLastViewedBbox } from '../../../store/browsingHistory';
import { useAppSelector } from '../../../store/hooks';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';

const INITIAL_RADIUS_METERS = 200;
// The map rounds its center to a pixel, so a smaller distance is not a move by the user.
const MIN_MOVE_METERS = 2;

interface PinPickerProps {
  title: string;
  category: Category;
  initialPosition: Coordinates | null;
  /** The area in which the map opens when `initialPosition` is null. */
  addressBbox: Bbox | undefined;
  onPick: (position: Coordinates) => void;
  onClose: () => void;
}

/** A full-screen map that moves under a fixed pin. */
export function PinPicker({
  title,
  category,
  initialPosition,
  addressBbox,
  onPick,
  onClose,
}: PinPickerProps) {
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const lastViewedBbox = useAppSelector(selectLastViewedBbox);
  const [viewport, setViewport] = useState<Viewport | null>(null);

  function confirmPosition({ center }: Viewport) {
    if (!initialPosition || computeDistanceMeters(initialPosition, center) >= MIN_MOVE_METERS) {
      onPick(center);
    }
    onClose();
  }

  return (
    <Overlay onClose={onClose}>
      <View style={[styles.screen, { paddingTop: insets.top }]}>
        <ScreenHeader
          headerRight={
            <TextButton
              isCompact
              isDisabled={!viewport}
              label="Done"
              onPress={() => viewport && confirmPosition(viewport)}
            />
          }
          onBack={onClose}
          title={title}
          variant="modal"
        />
        <View style={styles.mapFrame}>
          <ThemedMapView
            accessibilityLabel="Pin position"
            initialBbox={
              initialPosition
                ? buildCircleBbox(initialPosition, INITIAL_RADIUS_METERS)
                : (addressBbox ?? lastViewedBbox ?? WORLD_BBOX)
            }
            onViewportChange={setViewport}
            // Symmetric, so that the viewport's center stays under the pin.
            padding={{ top: insets.bottom, right: 0, bottom: insets.bottom, left: 0 }}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.upperHalf}>
            <View style={styles.hint}>
              <ThemedText variant="controlSmall">Move the map to position the pin</ThemedText>
            </View>
            <TagPin category={category} diameter={PIN_DIAMETERS.selectedGlyph} isSelected />
          </View>
        </View>
      </View>
    </Overlay>
  );
}

const buildStyles = ({ colors, elevations, radii, spacing }: Theme) =>
  StyleSheet.create({
    screen: { backgroundColor: colors.bgScreen, flex: 1 },
    mapFrame: { flex: 1, marginTop: spacing.space4 },
    upperHalf: {
      alignItems: 'center',
      height: '50%',
      justifyContent: 'space-between',
      pointerEvents: 'none',
    },
    hint: {
      ...elevations.elevation2,
      backgroundColor: colors.bgElevated,
      borderRadius: radii.radius20,
      margin: spacing.space16,
      paddingHorizontal: spacing.space16,
      paddingVertical: 9,
    },
  });
