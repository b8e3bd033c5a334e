import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UserSummary } from '../../api/generated';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { ScalePressable } from '../common/ScalePressable';
import { ThemedText } from '../common/ThemedText';
import { UserAvatar } from '../common/UserAvatar';

interface TagOwnerRowProps {
  owner: UserSummary;
  isCurrentUser: boolean;
  caption: ReactNode;
}

export function TagOwnerRow({ owner, isCurrentUser, caption }: TagOwnerRowProps) {
  const navigation = useNavigation();
  const styles = useThemedStyles(buildStyles);
  return (
    <ScalePressable
      accessibilityHint="Opens the profile"
      onPress={() => navigation.navigate('UserProfile', { user: owner })}
      style={styles.row}
    >
      <UserAvatar size={36} user={owner} />
      <View style={styles.text}>
        <ThemedText numberOfLines={1} variant="controlMedium">
          {isCurrentUser ? 'You' : owner.displayName}
        </ThemedText>
        {caption}
      </View>
    </ScalePressable>
  );
}

const buildStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: {
      alignItems: 'center',
      flexDirection: 'row',
      flexShrink: 1,
      gap: 10,
      paddingVertical: spacing.space4,
    },
    text: { flexShrink: 1 },
  });
