import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { type TagSummaryProps, TagSummaryRow } from './TagSummaryRow';

export const TagListItem = memo(function TagListItemContent(summaryProps: TagSummaryProps) {
  const styles = useThemedStyles(buildStyles);
  return <TagSummaryRow {...summaryProps} hasBadges style={styles.item} />;
});

const buildStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ item: { marginHorizontal: spacing.space8 } });
