import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/common/IconTile';
import { PreferenceGroup } from '../../../components/common/PreferenceGroup';
import { ScalePressable } from '../../../components/common/ScalePressable';
import { ThemedText } from '../../../components/common/ThemedText';
import type { AddressSuggestion } from '../../../domain/addressSuggestions';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';

interface AddressSuggestionListProps {
  suggestions: AddressSuggestion[];
  onSelect: (suggestion: AddressSuggestion) => void;
}

export function AddressSuggestionList({ suggestions, onSelect }: AddressSuggestionListProps) {
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={styles.list}>
      <PreferenceGroup>
        {suggestions.map(suggestion => (
          <ScalePressable
            accessibilityHint={suggestion.tagTitle ?? undefined}
            aria-label={suggestion.address}
            key={suggestion.address}
            onPress={() => onSelect(suggestion)}
            style={styles.row}
          >
            {suggestion.tagTitle === null ? (
              <IconTile hue="neutral" icon="map-marker-radius" size={34} />
            ) : (
              <IconTile icon="map-marker" size={34} />
            )}
            <View style={styles.text}>
              <ThemedText numberOfLines={2} variant="controlMedium">
                {suggestion.address}
              </ThemedText>
              {suggestion.tagTitle !== null && (
                <ThemedText color="fgSecondary" numberOfLines={1} variant="captionLarge">
                  {suggestion.tagTitle}
                </ThemedText>
              )}
            </View>
          </ScalePressable>
        ))}
      </PreferenceGroup>
    </View>
  );
}

const buildStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    list: { marginTop: spacing.space8 },
    row: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: spacing.space12,
      minHeight: 52,
      paddingHorizontal: spacing.space12,
      paddingVertical: spacing.space8,
    },
    text: { flex: 1 },
  });
