import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { type TagSummaryProps, TagSummaryRow } from './TagSummaryRow';

interface TagPreviewCardProps extends TagSummaryProps {
  width: number;
}

export const TagPreviewCard = memo(function TagPreviewCardContent({
  width,
  ...summaryProps
}: TagPreviewCardProps) {
  const styles = useThemedStyles(buildPreviewCardStyles);
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  return (
    <TagSummaryRow
      {...summaryProps}
      hasBadges={!isLargeText && !isNarrow}
      style={[styles.card, { width }]}
    />
  );
});

export const buildPreviewCardStyles = ({ colors, elevations, radii }: Theme) =>
  StyleSheet.create({
    card: {
      ...elevations.elevation3,
      backgroundColor: colors.bgElevated,
      borderRadius: radii.radius24,
    },
  });
