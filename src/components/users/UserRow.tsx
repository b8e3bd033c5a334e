import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UserSummary } from '../../api/generated';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles/tokens';
import { ScalePressable } from '../common/ScalePressable';
import { ThemedText } from '../common/ThemedText';
import { UserAvatar } from '../common/UserAvatar';

export const USER_ROW_AVATAR_SIZE = 48;

interface UserRowProps {
  user: UserSummary;
  onPress?: () => void;
  /** The controls at the end of the row. */
  children?: ReactNode;
}

export function UserRow({ user, onPress, children }: UserRowProps) {
  const isLargeText = useIsLargeText();
  const identityStyle = [styles.identity, isLargeText && styles.wideIdentity];

  const identity = (
    <>
      <UserAvatar size={USER_ROW_AVATAR_SIZE} user={user} />
      <View style={styles.names}>
        <ThemedText numberOfLines={isLargeText ? 2 : 1} variant="headingSmall">
          {user.displayName}
        </ThemedText>
        <ThemedText color="fgSecondary" numberOfLines={1} variant="captionLarge">
          @{user.handle}
        </ThemedText>
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <ScalePressable
          aria-label={`${user.displayName}, @${user.handle}`}
          onPress={() => onPress()}
          style={identityStyle}
        >
          {identity}
        </ScalePressable>
      ) : (
        <View style={identityStyle}>{identity}</View>
      )}
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.space8,
    justifyContent: 'flex-end',
    paddingVertical: spacing.space8,
  },
  // The controls wrap to a line of their own when they would leave less than flexBasis.
  identity: {
    alignItems: 'center',
    flexBasis: 168,
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.space12,
  },
  wideIdentity: { flexBasis: '75%' },
  names: { flex: 1 },
  controls: { alignItems: 'center', flexDirection: 'row', gap: 6 },
});
