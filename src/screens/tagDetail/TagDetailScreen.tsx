import type { StaticScreenProps } from '@react-navigation/native';
import { ErrorPlaceholder } from '../../components/common/ErrorPlaceholder';
import { OfflinePlaceholder } from '../../components/common/OfflinePlaceholder';
import { ScreenScaffold } from '../../components/layout/ScreenScaffold';
import { UnavailableTagPlaceholder } from '../../components/tags/UnavailableTagPlaceholder';
import { TagDetailContent } from './components/TagDetailContent';
import { TagDetailSkeleton } from './components/TagDetailSkeleton';
import { useTagDetail } from './hooks/useTagDetail';

type TagDetailScreenProps = StaticScreenProps<ReactNavigation.RootParamList['TagDetail']>;

export function TagDetailScreen({ route }: TagDetailScreenProps) {
  const detail = useTagDetail(route.params.tagId);

  if (detail.status === 'ready') {
    return <TagDetailContent key={detail.tag.id} tag={detail.tag} />;
  }
  if (detail.status === 'loading') {
    return <TagDetailSkeleton />;
  }
  return (
    <ScreenScaffold isScrollable title="">
      {detail.status === 'unavailable' && <UnavailableTagPlaceholder />}
      {detail.status === 'offline' && <OfflinePlaceholder onRetry={detail.retry} />}
      {detail.status === 'error' && <ErrorPlaceholder onRetry={detail.retry} />}
    </ScreenScaffold>
  );
}
