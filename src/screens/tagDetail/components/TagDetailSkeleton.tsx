import { View } from 'react-native';
import { SkeletonBlock } from '../../../components/common/SkeletonBlock';
import { SkeletonGroup } from '../../../components/common/SkeletonGroup';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import { FloatingTopBar } from './FloatingTopBar';
import { buildDetailStyles, PHOTO_HEADER_HEIGHT } from './detailLayout';

export function TagDetailSkeleton() {
  const styles = useThemedStyles(buildDetailStyles);
  return (
    <View style={styles.screen}>
      <FloatingTopBar isOpaque={false} />
      <SkeletonGroup>
        <SkeletonBlock height={PHOTO_HEADER_HEIGHT} radius={0} />
        <View style={styles.panel}>
          <SkeletonBlock height={28} width="60%" />
          <SkeletonBlock height={14} />
          <SkeletonBlock height={14} />
          <SkeletonBlock height={14} width="45%" />
        </View>
      </SkeletonGroup>
    </View>
  );
}
