import { useController } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import { StatusBanner } from '../../../components/common/StatusBanner';
import { MAX_PHOTO_COUNT } from '../../../domain/photo';
import type { TagFormValues } from '../../../domain/tagForm';
import { useServices } from '../../../services/ServicesContext';
import { useAppSelector } from '../../../store/hooks';
import { selectOwnTag } from '../../../store/tagSelectors';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import type { PhotoImport } from '../hooks/usePhotoImport';
import { AddPhotoTile } from './AddPhotoTile';
import { PendingPhotoTile, PhotoTile } from './PhotoTile';

interface PhotoStripProps {
  tagId: string;
  photoImport: PhotoImport;
}

export function PhotoStrip({ tagId, photoImport }: PhotoStripProps) {
  const { links } = useServices();
  const styles = useThemedStyles(buildStyles);
  const { field } = useController<TagFormValues, 'photos'>({ name: 'photos' });
  // A saved photo's upload state and source change while the editor is open.
  const savedPhotos = useAppSelector(state => selectOwnTag(state, tagId)?.photos);
  const { pendingCount, isPermissionDenied, addPhotos } = photoImport;
  const photoCount = field.value.length + pendingCount;

  return (
    <>
      <ScrollView
        contentContainerStyle={styles.tiles}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
      >
        {photoCount < MAX_PHOTO_COUNT && (
          <AddPhotoTile
            onSelectOrigin={origin => void addPhotos(origin, MAX_PHOTO_COUNT - photoCount)}
            photoCount={photoCount}
          />
        )}
        {field.value.map((photo, index) => (
          <PhotoTile
            index={index}
            key={photo.id}
            onRemove={() => field.onChange(field.value.filter(({ id }) => id !== photo.id))}
            photo={savedPhotos?.find(({ id }) => id === photo.id) ?? photo}
          />
        ))}
        {Array.from({ length: pendingCount }, (_, index) => (
          <PendingPhotoTile key={index} />
        ))}
      </ScrollView>
      {isPermissionDenied && (
        <StatusBanner
          action={{ label: 'Open Settings', onPress: () => void links.openSystemSettings() }}
          hue="warning"
          icon="camera-off-outline"
          isStacked
          message="You can still save this tag without them."
          title="Allow access to add photos."
        />
      )}
    </>
  );
}

const buildStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    strip: { marginHorizontal: -spacing.space16 },
    tiles: { flexGrow: 1, gap: spacing.space8, paddingHorizontal: spacing.space16 },
  });
