import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { SkeletonBlock } from '../common/SkeletonBlock';
import { useSummaryThumbnailSize } from './useSummaryThumbnailSize';

export function TagSummaryRowSkeleton() {
  const styles = useThemedStyles(buildStyles);
  const thumbnailSize = useSummaryThumbnailSize();
  return (
    <View style={styles.row}>
      <SkeletonBlock height={thumbnailSize} radius={radii.radius16} width={thumbnailSize} />
      <View style={styles.details}>
        <SkeletonBlock height={16} width="70%" />
        <SkeletonBlock height={12} width="85%" />
        <SkeletonBlock height={12} width="50%" />
        <SkeletonBlock height={22} radius={radii.radiusFull} width="60%" />
      </View>
    </View>
  );
}

const buildStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.space12, padding: spacing.space8 },
    details: { flex: 1, justifyContent: 'space-around' },
  });
