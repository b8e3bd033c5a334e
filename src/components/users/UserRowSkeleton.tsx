import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/tokens';
import { SkeletonBlock } from '../common/SkeletonBlock';
import { SkeletonGroup } from '../common/SkeletonGroup';
import { USER_ROW_AVATAR_SIZE } from './UserRow';

const ROW_COUNT = 5;

export function UserRowSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock
            height={USER_ROW_AVATAR_SIZE}
            radius={radii.radiusFull}
            width={USER_ROW_AVATAR_SIZE}
          />
          <View style={styles.lines}>
            <SkeletonBlock height={14} width="55%" />
            <SkeletonBlock height={12} width="30%" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: {
    gap: spacing.space16,
    paddingHorizontal: spacing.space16,
    paddingVertical: spacing.space8,
  },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.space12 },
  lines: { flex: 1, gap: spacing.space8 },
});
