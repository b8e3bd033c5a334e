import { StyleSheet, View } from 'react-native';
import { SkeletonBlock } from '../../../components/common/SkeletonBlock';
import { SkeletonGroup } from '../../../components/common/SkeletonGroup';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import { FloatingToolbar } from './FloatingToolbar';
import { RoundedPanel } from './RoundedPanel';
import { MAP_HEIGHT, ROW_THUMBNAIL_SIZE } from './listLayout';

const ROW_COUNT = 4;

export function ListDetailSkeleton() {
  const styles = useThemedStyles(buildStyles);

  return (
    <View style={styles.screen}>
      <SkeletonGroup>
        <SkeletonBlock height={MAP_HEIGHT} radius={0} />
        <RoundedPanel>
          <SkeletonBlock height={26} width="60%" />
          <SkeletonBlock height={12} style={styles.caption} width="45%" />
          {Array.from({ length: ROW_COUNT }, (_, index) => (
            <View key={index} style={styles.row}>
              <SkeletonBlock height={ROW_THUMBNAIL_SIZE} radius={12} width={ROW_THUMBNAIL_SIZE} />
              <View style={styles.lines}>
                <SkeletonBlock height={14} width="65%" />
                <SkeletonBlock height={12} width="40%" />
              </View>
            </View>
          ))}
        </RoundedPanel>
      </SkeletonGroup>
      <FloatingToolbar />
    </View>
  );
}

const buildStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    screen: { backgroundColor: colors.bgScreen, flex: 1, overflow: 'hidden' },
    caption: { marginVertical: spacing.space12 },
    row: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: spacing.space12,
      marginTop: spacing.space16,
    },
    lines: { flex: 1, gap: spacing.space8 },
  });
