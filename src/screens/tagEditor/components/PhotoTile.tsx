import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { PhotoImage } from '../../../components/common/PhotoImage';
import { ScalePressable } from '../../../components/common/ScalePressable';
import { Spinner } from '../../../components/common/Spinner';
import { ThemedText } from '../../../components/common/ThemedText';
import type { DisplayPhoto } from '../../../domain/photo';
import { useAppDispatch } from '../../../store/hooks';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import { syncNow } from '../../../sync/runSync';

export const PHOTO_TILE_SIZE = 83;

interface PhotoTileProps {
  photo: DisplayPhoto;
  index: number;
  onRemove: () => void;
}

export function PhotoTile({ photo, index, onRemove }: PhotoTileProps) {
  const dispatch = useAppDispatch();
  const styles = useThemedStyles(buildStyles);
  const photoNumber = index + 1;

  return (
    <View style={styles.tile}>
      <PhotoImage
        accessibilityLabel={`Photo ${photoNumber}`}
        source={photo.thumbnail}
        style={StyleSheet.absoluteFill}
      />
      {photo.uploadState === 'uploading' && (
        <View style={styles.uploadOverlay}>
          <Spinner color="fgOnPhoto" label={`Uploading photo ${photoNumber}`} />
        </View>
      )}
      {photo.uploadState === 'failed' && (
        <ScalePressable
          aria-label={`Retry uploading photo ${photoNumber}`}
          onPress={() => void dispatch(syncNow())}
          style={styles.uploadOverlay}
        >
          <Icon color="fgOnPhoto" name="refresh" size={26} />
        </ScalePressable>
      )}
      {index === 0 && (
        <View style={styles.coverBadge}>
          <ThemedText color="fgOnPhoto" maxFontSizeMultiplier={1.5} variant="captionSmall">
            Cover
          </ThemedText>
        </View>
      )}
      <ScalePressable
        aria-label={`Remove photo ${photoNumber}`}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={styles.removeIcon}>
          <Icon color="fgOnPhoto" name="close" size={15} />
        </View>
      </ScalePressable>
    </View>
  );
}

export function PendingPhotoTile() {
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={styles.tile}>
      <Spinner color="fgSecondary" label="Adding photo" />
    </View>
  );
}

const buildStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    tile: {
      backgroundColor: colors.bgPlaceholder,
      borderRadius: radii.radius16,
      height: PHOTO_TILE_SIZE,
      justifyContent: 'center',
      overflow: 'hidden',
      width: PHOTO_TILE_SIZE,
    },
    uploadOverlay: {
      ...StyleSheet.absoluteFill,
      alignItems: 'center',
      backgroundColor: colors.bgPhotoOverlay,
      justifyContent: 'center',
    },
    coverBadge: {
      backgroundColor: colors.bgPhotoOverlay,
      borderRadius: radii.radiusFull,
      bottom: 5,
      left: 5,
      paddingHorizontal: 7,
      paddingVertical: 2,
      pointerEvents: 'none',
      position: 'absolute',
    },
    removeButton: {
      alignItems: 'flex-end',
      height: 44,
      padding: spacing.space4,
      position: 'absolute',
      right: 0,
      top: 0,
      width: 44,
    },
    removeIcon: {
      backgroundColor: colors.bgPhotoOverlay,
      borderRadius: radii.radiusFull,
      padding: spacing.space4,
    },
  });
