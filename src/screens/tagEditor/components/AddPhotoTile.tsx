import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { ModalBottomSheet } from '../../../components/common/ModalBottomSheet';
import { PreferenceGroup } from '../../../components/common/PreferenceGroup';
import { PreferenceRow } from '../../../components/common/PreferenceRow';
import { ScalePressable } from '../../../components/common/ScalePressable';
import { ThemedText } from '../../../components/common/ThemedText';
import { MAX_PHOTO_COUNT } from '../../../domain/photo';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import type { PhotoOrigin } from '../hooks/usePhotoImport';
import { PHOTO_TILE_SIZE } from './PhotoTile';

interface AddPhotoTileProps {
  photoCount: number;
  onSelectOrigin: (origin: PhotoOrigin) => void;
}

export function AddPhotoTile({ photoCount, onSelectOrigin }: AddPhotoTileProps) {
  const styles = useThemedStyles(buildStyles);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectOrigin(origin: PhotoOrigin) {
    setIsSheetVisible(false);
    onSelectOrigin(origin);
  }

  return (
    <>
      <ScalePressable
        accessibilityHint={`${photoCount} of ${MAX_PHOTO_COUNT} added`}
        aria-label="Add photos"
        onPress={() => setIsSheetVisible(true)}
        style={[styles.tile, photoCount === 0 && styles.fullWidthTile]}
      >
        <Icon color="accentFg" name="camera-plus-outline" size={28} />
        <ThemedText color="accentFg" variant="controlSmall">
          {photoCount === 0 ? 'Add photos' : `${photoCount} / ${MAX_PHOTO_COUNT}`}
        </ThemedText>
      </ScalePressable>
      <ModalBottomSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Add photos"
      >
        <PreferenceGroup>
          <PreferenceRow
            icon="camera-outline"
            onPress={() => selectOrigin('camera')}
            title="Take photo"
          />
          <PreferenceRow
            icon="image-multiple-outline"
            onPress={() => selectOrigin('library')}
            title="Choose from library"
          />
        </PreferenceGroup>
      </ModalBottomSheet>
    </>
  );
}

const buildStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      backgroundColor: colors.accentBg,
      borderRadius: radii.radius16,
      gap: 2,
      height: PHOTO_TILE_SIZE,
      justifyContent: 'center',
      minWidth: PHOTO_TILE_SIZE,
    },
    fullWidthTile: { flexGrow: 1 },
  });
