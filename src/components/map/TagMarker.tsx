import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Coordinates } from '../../domain/geometry';
import type { DisplayTagSummary } from '../../domain/tag';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../styles/ThemeProvider';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { PhotoImage } from '../common/PhotoImage';
import { ThemedText } from '../common/ThemedText';
import { SYNC_STATE_APPEARANCE } from '../tags/tagAppearance';
import { getPinSize } from './PinShape';
import { getClusterDiameter } from './TagClusterMarker';
import { PIN_DIAMETERS, TagPin } from './TagPin';
import { MARKER_Z_INDEX } from './markerLayers';

const TITLE_MAX_WIDTH = 180;
const TITLE_HEIGHT = 26;

interface TagMarkerProps {
  tag: DisplayTagSummary;
  isSelected?: boolean;
  canShowPhoto?: boolean;
  /** The cluster that contains `tag`. The pin then points at that cluster's upper edge. */
  cluster?: { position: Coordinates; tagCount: number };
  onPress?: (tagId: string) => void;
}

interface PhotoLoad {
  photoKey: string;
  status: 'loaded' | 'failed';
}

export function TagMarker({
  tag,
  isSelected = false,
  canShowPhoto = true,
  cluster,
  onPress,
}: TagMarkerProps) {
  const { MapMarker } = useServices();
  const theme = useTheme();
  const styles = useThemedStyles(buildStyles);
  const isNarrow = useIsNarrowWindow();
  const [photoLoad, setPhotoLoad] = useState<PhotoLoad | null>(null);

  const { title, category, visitStatus, syncState } = tag;
  const photoKey = JSON.stringify(tag.thumbnail);
  const photoStatus = photoLoad?.photoKey === photoKey ? photoLoad.status : 'loading';
  const thumbnail = canShowPhoto && photoStatus !== 'failed' ? tag.thumbnail : null;
  // On a small phone, an enlarged pin with its title would reach under the map's controls.
  const isEnlarged = isSelected && !isNarrow;
  const diameter = getPinDiameter(thumbnail !== null, isEnlarged);
  const pinSize = getPinSize(diameter);
  const bottomOffset = cluster ? getClusterDiameter(cluster.tagCount) / 2 : 0;
  const appearance = [theme.name, title, category, visitStatus, syncState, isSelected, diameter];

  return (
    <MapMarker
      position={cluster?.position ?? tag}
      width={isEnlarged ? TITLE_MAX_WIDTH : pinSize.width}
      height={pinSize.height + bottomOffset + (isEnlarged ? TITLE_HEIGHT : 0)}
      anchor="bottom"
      zIndex={isSelected ? MARKER_Z_INDEX.selectedPin : MARKER_Z_INDEX.pin}
      appearanceKey={[...appearance, bottomOffset, photoKey, photoStatus].join()}
      accessibilityLabel={describeMarker(tag, isSelected)}
      onPress={onPress && (() => onPress(tag.id))}
    >
      <View style={styles.content}>
        {isEnlarged && (
          <View style={styles.title}>
            <ThemedText
              variant="captionMedium"
              color="fgInverse"
              numberOfLines={1}
              allowFontScaling={false}
            >
              {title}
            </ThemedText>
          </View>
        )}
        <TagPin
          category={category}
          diameter={diameter}
          isSelected={isSelected}
          isPlanned={visitStatus === 'planned'}
          syncState={syncState}
          photo={
            thumbnail && (
              <PhotoImage
                source={thumbnail}
                style={styles.photo}
                onLoad={() => setPhotoLoad({ photoKey, status: 'loaded' })}
                onError={() => setPhotoLoad({ photoKey, status: 'failed' })}
              />
            )
          }
        />
      </View>
    </MapMarker>
  );
}

function getPinDiameter(hasPhoto: boolean, isEnlarged: boolean): number {
  if (isEnlarged) {
    return hasPhoto ? PIN_DIAMETERS.selectedPhoto : PIN_DIAMETERS.selectedGlyph;
  }
  return hasPhoto ? PIN_DIAMETERS.photo : PIN_DIAMETERS.glyph;
}

function describeMarker({ title, syncState }: DisplayTagSummary, isSelected: boolean): string {
  const syncLabel = syncState !== 'synced' && SYNC_STATE_APPEARANCE[syncState].label;
  return [title, 'pin', syncLabel, isSelected && 'selected'].filter(Boolean).join(', ');
}

const buildStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    content: { alignItems: 'center' },
    title: {
      backgroundColor: colors.bgInverse,
      borderRadius: radii.radiusFull,
      height: TITLE_HEIGHT,
      justifyContent: 'center',
      maxWidth: TITLE_MAX_WIDTH,
      paddingHorizontal: 10,
      top: 4,
    },
    photo: { height: '100%', width: '100%' },
  });
