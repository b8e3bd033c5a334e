import { View } from 'react-native';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { SkeletonGroup } from '../common/SkeletonGroup';
import { buildPreviewCardStyles } from './TagPreviewCard';
import { TagSummaryRowSkeleton } from './TagSummaryRowSkeleton';

interface TagPreviewCardSkeletonProps {
  width: number;
}

export function TagPreviewCardSkeleton({ width }: TagPreviewCardSkeletonProps) {
  const styles = useThemedStyles(buildPreviewCardStyles);
  return (
    <View style={[styles.card, { width }]}>
      <SkeletonGroup>
        <TagSummaryRowSkeleton />
      </SkeletonGroup>
    </View>
  );
}
