import { StyleSheet, View } from 'react-native';
import { SkeletonBlock } from '../../../components/common/SkeletonBlock';
import { SkeletonGroup } from '../../../components/common/SkeletonGroup';
import { COVER_ASPECT_RATIO } from '../../../components/lists/ListCover';
import { radii, spacing } from '../../../styles/tokens';
import { CELL_PADDING } from './gridLayout';

const COVER_COUNT = 4;

export function ListGridSkeleton() {
  return (
    <SkeletonGroup style={styles.grid}>
      {Array.from({ length: COVER_COUNT }, (_, index) => (
        <View key={index} style={styles.cell}>
          <SkeletonBlock height="auto" radius={radii.radius20} style={styles.cover} width="100%" />
          <SkeletonBlock height={14} width="70%" />
          <SkeletonBlock height={12} width="50%" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    gap: spacing.space8,
    paddingHorizontal: CELL_PADDING,
    paddingVertical: spacing.space8,
    width: '50%',
  },
  cover: { aspectRatio: COVER_ASPECT_RATIO },
});
