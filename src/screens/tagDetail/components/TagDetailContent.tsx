import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DisplayTag } from '../../../domain/tag';
import { useServices } from '../../../services/ServicesContext';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentUserId } from '../../../store/profileSelectors';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import { CategoryHeader } from './CategoryHeader';
import { FloatingTopBar, TOP_BAR_HEIGHT } from './FloatingTopBar';
import { PhotoHeader } from './PhotoHeader';
import { TagActionBar } from './TagActionBar';
import { TagDescription } from './TagDescription';
import { TagLocationCard } from './TagLocationCard';
import { TagOverview } from './TagOverview';
import { TagTopBarActions } from './TagTopBarActions';
import { buildDetailStyles } from './detailLayout';

interface TagDetailContentProps {
  tag: DisplayTag;
}

export function TagDetailContent({ tag }: TagDetailContentProps) {
  const { StatusBar } = useServices();
  const styles = useThemedStyles(buildDetailStyles);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isOwnTag = useAppSelector(selectCurrentUserId) === tag.ownerId;
  const [panelOffset, setPanelOffset] = useState(Infinity);
  const [isTopBarOpaque, setIsTopBarOpaque] = useState(false);
  const hasPhotos = tag.photos.length > 0;

  return (
    <View style={styles.screen}>
      {isFocused && hasPhotos && !isTopBarOpaque && <StatusBar barStyle="light-content" />}
      <FloatingTopBar isOpaque={isTopBarOpaque}>
        <TagTopBarActions
          isOwnTag={isOwnTag}
          tag={tag}
          variant={isTopBarOpaque ? 'inset' : 'elevated'}
        />
      </FloatingTopBar>
      <ScrollView
        onScroll={({ nativeEvent }) =>
          setIsTopBarOpaque(nativeEvent.contentOffset.y > panelOffset - insets.top - TOP_BAR_HEIGHT)
        }
        scrollEventThrottle={32}
      >
        {hasPhotos ? <PhotoHeader tag={tag} /> : <CategoryHeader isOwnTag={isOwnTag} tag={tag} />}
        <View onLayout={event => setPanelOffset(event.nativeEvent.layout.y)} style={styles.panel}>
          <TagOverview tag={tag} />
          <TagDescription isOwnTag={isOwnTag} tag={tag} />
          <TagLocationCard tag={tag} />
        </View>
      </ScrollView>
      <TagActionBar tag={tag} />
    </View>
  );
}
