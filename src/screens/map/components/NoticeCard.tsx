import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/common/IconTile';
import { TextButton } from '../../../components/common/TextButton';
import { ThemedText } from '../../../components/common/ThemedText';
import { buildPreviewCardStyles } from '../../../components/tags/TagPreviewCard';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { spacing } from '../../../styles/tokens';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import type { Notice } from '../resultsNotice';

export function NoticeCard({ icon, hue, title, message, action, secondaryAction }: Notice) {
  const cardStyles = useThemedStyles(buildPreviewCardStyles);
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={[cardStyles.card, styles.card, isNarrow && styles.narrowCard]}>
      {!isLargeText && <IconTile icon={icon} hue={hue} size={isNarrow ? 40 : 64} />}
      <View style={styles.details}>
        <ThemedText
          role="heading"
          variant={isNarrow ? 'headingSmall' : 'headingMedium'}
          numberOfLines={3}
        >
          {title}
        </ThemedText>
        {message !== undefined && (
          <ThemedText variant="captionLarge" color="fgSecondary">
            {message}
          </ThemedText>
        )}
        {action && (
          <View style={styles.actions}>
            <TextButton {...action} variant="link" isCompact />
            {secondaryAction && <TextButton {...secondaryAction} variant="link" isCompact />}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.space12,
    padding: spacing.space16,
  },
  narrowCard: { padding: spacing.space12 },
  details: { flex: 1, gap: 2 },
  actions: {
    columnGap: spacing.space16,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginBottom: -10,
    marginTop: -6,
  },
});
