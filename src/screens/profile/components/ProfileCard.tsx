import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UserSummary } from '../../../api/generated';
import { OutlinedCard } from '../../../components/common/OutlinedCard';
import { TextButton } from '../../../components/common/TextButton';
import { ThemedText } from '../../../components/common/ThemedText';
import { UserAvatar } from '../../../components/common/UserAvatar';
import { computeTravelStatistics } from '../../../domain/travelStatistics';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useAppSelector } from '../../../store/hooks';
import { selectOwnTags } from '../../../store/tagSelectors';
import { radii, spacing } from '../../../styles/tokens';
import { TravelCounts } from './TravelCounts';
import { VisitStatusBar } from './VisitStatusBar';

interface ProfileCardProps {
  user: UserSummary;
  onEditPress: () => void;
}

export function ProfileCard({ user, onEditPress }: ProfileCardProps) {
  const isLargeText = useIsLargeText();
  const isStacked = useIsNarrowWindow() || isLargeText;
  const tags = useAppSelector(selectOwnTags);
  const statistics = useMemo(() => computeTravelStatistics(tags), [tags]);

  const names = (
    <View style={!isStacked && styles.inlineNames}>
      <ThemedText numberOfLines={2} variant="headingLarge">
        {user.displayName}
      </ThemedText>
      <ThemedText color="fgSecondary" numberOfLines={1}>
        @{user.handle}
      </ThemedText>
    </View>
  );

  return (
    <OutlinedCard style={styles.card}>
      <View style={styles.header}>
        <UserAvatar size={68} user={user} />
        {!isStacked && names}
        <TextButton
          accessibilityLabel="Edit profile"
          isCompact
          label="Edit"
          onPress={onEditPress}
          variant="secondary"
        />
      </View>
      {isStacked && names}
      <TravelCounts statistics={statistics} />
      {statistics.placeCount > 0 && <VisitStatusBar statistics={statistics} />}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.radius28, gap: 14, padding: spacing.space16 },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.space12,
    justifyContent: 'space-between',
  },
  inlineNames: { flex: 1 },
});
