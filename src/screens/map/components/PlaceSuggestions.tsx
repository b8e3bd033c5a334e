import { StyleSheet } from 'react-native';
import { IconTile } from '../../../components/common/IconTile';
import { OfflineBanner } from '../../../components/common/OfflineBanner';
import type { Coordinates } from '../../../domain/geometry';
import { getAreaName, type SearchArea } from '../../../domain/searchArea';
import { usePlaceSuggestions } from '../../../hooks/usePlaceSuggestions';
import { spacing } from '../../../styles/tokens';
import { SUGGESTION_TILE_SIZE, SuggestionRow, SuggestionRowsSkeleton } from './SuggestionRow';
import { SuggestionSection } from './SuggestionSection';

interface PlaceSuggestionsProps {
  text: string;
  bias: Coordinates | null;
  maxCount?: number;
  onPress: (area: SearchArea) => void;
}

export function PlaceSuggestions({ text, bias, maxCount, onPress }: PlaceSuggestionsProps) {
  const { status, places } = usePlaceSuggestions(text, bias);

  if (status === 'offline') {
    return <OfflineBanner message="You can still find your own tags." style={styles.banner} />;
  }
  if (status !== 'loading' && places.length === 0) {
    return null;
  }
  return (
    <SuggestionSection title="Places">
      {places.length === 0 && <SuggestionRowsSkeleton />}
      {places.slice(0, maxCount).map(area => (
        <SuggestionRow
          key={`${area.label},${area.bbox.join()}`}
          tile={<IconTile icon="map-marker-radius" hue="neutral" size={SUGGESTION_TILE_SIZE} />}
          title={getAreaName(area)}
          subtitle={area.label.split(', ').slice(1).join(', ')}
          matchedText={text}
          onPress={() => onPress(area)}
        />
      ))}
    </SuggestionSection>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.space16, marginTop: spacing.space8 },
});
