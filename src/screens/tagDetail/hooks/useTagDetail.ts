import { toApiError } from '../../../api/apiErrors';
import { selectFeedTag, useGetTagQuery } from '../../../api/tagsApi';
import { type DisplayTag, toDisplayTag } from '../../../domain/tag';
import { useAppSelector } from '../../../store/hooks';
import { selectOwnTag, selectSavedTag } from '../../../store/tagSelectors';

type TagDetailState =
  | { status: 'ready'; tag: DisplayTag }
  | { status: 'loading' }
  | { status: 'unavailable' }
  | { status: 'offline' | 'error'; retry: () => void };

/** Reads an own tag from the store. Another user's comes from the server, or until then a cache. */
export function useTagDetail(tagId: string): TagDetailState {
  const ownTag = useAppSelector(state => selectOwnTag(state, tagId));
  const savedTag = useAppSelector(state => selectSavedTag(state, tagId));
  const feedTag = useAppSelector(state => selectFeedTag(state, tagId));
  const {
    currentData: fetchedTag,
    error,
    isFetching,
    refetch,
  } = useGetTagQuery(tagId, {
    refetchOnMountOrArgChange: true,
    skip: ownTag !== undefined,
  });

  if (ownTag) {
    return { status: 'ready', tag: ownTag };
  }
  if (fetchedTag === null) {
    return { status: 'unavailable' };
  }
  const serverTag = fetchedTag ?? feedTag;
  const tag = serverTag ? toDisplayTag(serverTag) : savedTag;
  if (tag) {
    return { status: 'ready', tag };
  }
  if (isFetching || !error) {
    return { status: 'loading' };
  }
  return {
    status: toApiError(error).kind === 'unreachable' ? 'offline' : 'error',
    retry: () => void refetch(),
  };
}
