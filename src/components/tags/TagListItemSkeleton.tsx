import { StyleSheet } from 'react-native';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { SkeletonGroup } from '../common/SkeletonGroup';
import { TagSummaryRowSkeleton } from './TagSummaryRowSkeleton';

const ROW_COUNT = 5;

export function TagListItemSkeleton() {
  const styles = useThemedStyles(buildStyles);
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <TagSummaryRowSkeleton key={index} />
      ))}
    </SkeletonGroup>
  );
}

const buildStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ list: { marginHorizontal: spacing.space8 } });
