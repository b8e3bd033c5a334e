import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { SkeletonBlock } from '../common/SkeletonBlock';
import { SkeletonGroup } from '../common/SkeletonGroup';

const CARD_COUNT = 2;

export function TagFeedCardSkeleton() {
  const styles = useThemedStyles(buildStyles);
  return (
    <SkeletonGroup>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <View key={index} style={styles.card}>
          <View style={styles.author}>
            <SkeletonBlock height={36} radius={radii.radiusFull} width={36} />
            <View style={styles.authorText}>
              <SkeletonBlock height={14} width={120} />
              <SkeletonBlock height={11} width={88} />
            </View>
          </View>
          <SkeletonBlock height="auto" radius={radii.radius20} style={styles.media} />
          <SkeletonBlock height={18} width="55%" />
          <SkeletonBlock height={12} width="40%" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const buildStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: 10, paddingHorizontal: spacing.space16, paddingVertical: spacing.space12 },
    author: { alignItems: 'center', flexDirection: 'row', gap: 10 },
    authorText: { gap: 6 },
    media: { aspectRatio: 3 / 2 },
  });
