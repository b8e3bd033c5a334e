import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { ScalePressable } from '../../../components/common/ScalePressable';
import { SkeletonBlock } from '../../../components/common/SkeletonBlock';
import { SkeletonGroup } from '../../../components/common/SkeletonGroup';
import { ThemedText } from '../../../components/common/ThemedText';
import { findMatchRange } from '../../../domain/textMatching';
import { radii, spacing } from '../../../styles/tokens';

export const SUGGESTION_TILE_SIZE = 40;
const SKELETON_WIDTHS = [180, 140, 200];

interface SuggestionRowProps {
  tile: ReactNode;
  title: string;
  subtitle?: string;
  /** The part of `title` that matches this text is bold. */
  matchedText?: string;
  onPress: () => void;
}

export function SuggestionRow({
  tile,
  title,
  subtitle = '',
  matchedText = '',
  onPress,
}: SuggestionRowProps) {
  const { start, end } = findMatchRange(title, matchedText) ?? { start: 0, end: 0 };
  return (
    <ScalePressable
      aria-label={subtitle === '' ? title : `${title}, ${subtitle}`}
      style={styles.row}
      onPress={() => onPress()}
    >
      {tile}
      <View style={styles.texts}>
        <ThemedText variant="paragraphLarge" numberOfLines={1}>
          {title.slice(0, start)}
          <Text style={styles.match}>{title.slice(start, end)}</Text>
          {title.slice(end)}
        </ThemedText>
        {subtitle !== '' && (
          <ThemedText variant="captionLarge" color="fgSecondary" numberOfLines={1}>
            {subtitle}
          </ThemedText>
        )}
      </View>
    </ScalePressable>
  );
}

export function SuggestionRowsSkeleton() {
  return (
    <SkeletonGroup>
      {SKELETON_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <SkeletonBlock
            width={SUGGESTION_TILE_SIZE}
            height={SUGGESTION_TILE_SIZE}
            radius={radii.radius12}
          />
          <SkeletonBlock width={width} height={14} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.space12,
    minHeight: 56,
    paddingHorizontal: spacing.space16,
    paddingVertical: spacing.space8,
  },
  texts: { flex: 1 },
  match: { fontWeight: '700' },
});
