import { StyleSheet, View } from 'react-native';
import { formatDistance } from '../../domain/distance';
import { joinMetadata } from '../../domain/formatting';
import type { DisplayTagSummary } from '../../domain/tag';
import { getSubcategoryLabel } from '../../domain/taxonomy';
import { ThemedText } from '../common/ThemedText';

interface TagLocationCaptionProps {
  tag: DisplayTagSummary;
  locality: string | null;
  distanceMeters: number | null;
}

/** Shows "Monument · Paris · 1.2 km". The distance is never truncated. */
export function TagLocationCaption({ tag, locality, distanceMeters }: TagLocationCaptionProps) {
  return (
    <View style={styles.row}>
      <ThemedText
        color="fgSecondary"
        numberOfLines={1}
        style={styles.description}
        variant="captionLarge"
      >
        {joinMetadata([getSubcategoryLabel(tag.category, tag.subcategory), locality])}
      </ThemedText>
      {distanceMeters !== null && (
        <ThemedText color="fgSecondary" style={styles.distance} variant="captionLarge">
          {`· ${formatDistance(distanceMeters)}`}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
  description: { flexShrink: 1 },
  distance: { flexShrink: 0 },
});
