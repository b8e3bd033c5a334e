import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { TagPhoto } from '../../../components/tags/TagPhoto';
import type { DisplayTag } from '../../../domain/tag';
import type { Theme } from '../../../styles/theme';
import { spacing } from '../../../styles/tokens';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import { PhotoPager } from './PhotoPager';
import { PhotoViewer } from './PhotoViewer';
import { PANEL_OVERLAP, PHOTO_HEADER_HEIGHT } from './detailLayout';

interface PhotoHeaderProps {
  tag: DisplayTag;
}

export function PhotoHeader({ tag: { category, photos } }: PhotoHeaderProps) {
  const styles = useThemedStyles(buildStyles);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  return (
    <View style={styles.header}>
      <PhotoPager
        counterOffset={PANEL_OVERLAP + spacing.space12}
        height={PHOTO_HEADER_HEIGHT}
        photos={photos}
        renderPhoto={(photo, index) => (
          <Pressable
            aria-label={`Photo ${index + 1} of ${photos.length}`}
            onPress={() => setViewerIndex(index)}
            role="button"
            style={({ pressed }) => [styles.photo, pressed && styles.pressedPhoto]}
          >
            <TagPhoto category={category} iconSize={64} source={photo.feed} style={styles.photo} />
          </Pressable>
        )}
      />
      <View style={styles.statusBarShadow} />
      {viewerIndex !== null && (
        <PhotoViewer
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
          photos={photos}
        />
      )}
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    header: { overflow: 'hidden' },
    photo: { flex: 1 },
    pressedPhoto: { opacity: 0.9 },
    // The shadow of an off-screen view keeps the light status bar legible over a bright photo.
    statusBarShadow: {
      boxShadow: `0 44px 56px ${colors.bgScrim}`,
      height: 80,
      left: -60,
      position: 'absolute',
      right: -60,
      top: -80,
    },
  });
