import { StyleSheet } from 'react-native';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { SkeletonGroup } from '../common/SkeletonGroup';
import { TagSummaryRowSkeleton } from './TagSummaryRowSkeleton';

interface TagListItemSkeletonProps {
  count?: number;
}

export function TagListItemSkeleton({ count = 5 }: TagListItemSkeletonProps) {
  const styles = useThemedStyles(buildStyles);
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <TagSummaryRowSkeleton key={index} />
      ))}
    </SkeletonGroup>
  );
}

const buildStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ list: { marginHorizontal: spacing.space8 } });
