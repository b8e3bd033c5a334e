import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UserSummary } from '../../../api/generated';
import { OutlinedCard } from '../../../components/common/OutlinedCard';
import { ThemedText } from '../../../components/common/ThemedText';
import { UserAvatar } from '../../../components/common/UserAvatar';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { radii, spacing } from '../../../styles/tokens';

interface UserCardProps {
  user: UserSummary;
  /** The controls under the handle. */
  children?: ReactNode;
}

export function UserCard({ user, children }: UserCardProps) {
  const isInline = !useIsLargeText();

  return (
    <OutlinedCard style={[styles.card, isInline && styles.inlineCard]}>
      <UserAvatar size={68} user={user} />
      <View style={isInline && styles.inlineText}>
        <ThemedText role="heading" variant="headingLarge">
          {user.displayName}
        </ThemedText>
        <ThemedText color="fgSecondary" selectable>
          @{user.handle}
        </ThemedText>
        {children ? <View style={styles.controls}>{children}</View> : null}
      </View>
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.radius28,
    gap: spacing.space16,
    marginHorizontal: spacing.space16,
    marginTop: spacing.space8,
    padding: spacing.space16,
  },
  inlineCard: { alignItems: 'center', flexDirection: 'row' },
  inlineText: { flex: 1 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.space8 },
});
