import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MetadataBadge } from '../common/MetadataBadge';

const BADGE_GAP = 6;
const BADGE_PADDING = 18;
const AVERAGE_CHARACTER_WIDTH = 6.5;
const OVERFLOW_BADGE_WIDTH = 36;

interface LabelBadgesProps {
  labels: string[];
  /** The part of the window's width that other content of the same line occupies. */
  reservedWidth: number;
}

// An estimate avoids a second layout pass for each list row. Badges truncate if it is too low.
function countFittingLabels(labels: string[], availableWidth: number, fontScale: number): number {
  let usedWidth = 0;
  for (const [index, label] of labels.entries()) {
    usedWidth += label.length * AVERAGE_CHARACTER_WIDTH * fontScale + BADGE_PADDING + BADGE_GAP;
    const overflowWidth = index < labels.length - 1 ? OVERFLOW_BADGE_WIDTH : 0;
    if (usedWidth + overflowWidth > availableWidth) {
      return Math.max(1, index);
    }
  }
  return labels.length;
}

/** One line of labels, which ends in a count of those that do not fit. */
export function LabelBadges({ labels, reservedWidth }: LabelBadgesProps) {
  const { width, fontScale } = useWindowDimensions();
  const visibleCount = countFittingLabels(labels, width - reservedWidth, fontScale);
  return (
    <View style={styles.row}>
      {labels.slice(0, visibleCount).map((label, index) => (
        <MetadataBadge key={index} label={label} />
      ))}
      {visibleCount < labels.length && (
        <View>
          <MetadataBadge label={`+${labels.length - visibleCount}`} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexShrink: 1, gap: BADGE_GAP } });
