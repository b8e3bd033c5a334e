import {
  type PlaceholderAction,
  StatePlaceholder,
} from '../../../components/common/StatePlaceholder';
import { TagFeedCardSkeleton } from '../../../components/tags/TagFeedCardSkeleton';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIsFirstPullPending } from '../../../store/queueSelectors';
import { selectOwnTags } from '../../../store/tagSelectors';
import { syncNow } from '../../../sync/runSync';
import { FeedList } from './FeedList';

interface OwnFeedProps {
  createAction: PlaceholderAction;
}

export function OwnFeed({ createAction }: OwnFeedProps) {
  const dispatch = useAppDispatch();
  const tags = useAppSelector(selectOwnTags);
  const isFirstPullPending = useAppSelector(selectIsFirstPullPending);

  const placeholder = isFirstPullPending ? (
    <TagFeedCardSkeleton />
  ) : (
    <StatePlaceholder
      action={createAction}
      icon="map-marker-plus"
      message="Tag somewhere you've been, or somewhere you want to go."
      title="Your places will show up here"
    />
  );
  return <FeedList onRefresh={() => dispatch(syncNow())} placeholder={placeholder} tags={tags} />;
}
