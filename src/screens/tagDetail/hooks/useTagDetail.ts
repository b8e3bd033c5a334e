import { useEffect } from 'react';
import { toApiError } from '../../../api/apiErrors';
import { baseApi } from '../../../api/baseApi';
import { selectFeedTag, useGetTagQuery } from '../../../api/tagsApi';
import { type DisplayTag, toDisplayTag } from '../../../domain/tag';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { logBackgroundError } from '../../../store/logBackgroundError';
import { revalidateOfflineCopies } from '../../../store/offlineCopies';
import { selectOwnTag, selectSavedTag } from '../../../store/tagSelectors';
import { runSync } from '../../../sync/runSync';

type TagDetailState =
  | { status: 'ready'; tag: DisplayTag }
  | { status: 'loading' }
  | { status: 'unavailable' }
  | { status: 'offline' | 'error'; retry: () => void };

/** Reads an own tag from the store. Another user's comes from the server, or until then a cache. */
export function useTagDetail(tagId: string): TagDetailState {
  const dispatch = useAppDispatch();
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
  const isUnavailable = fetchedTag === null;

  // No live update reports a stranger's change, so the tag's pin, card and copies may remain.
  useEffect(() => {
    if (isUnavailable) {
      dispatch(baseApi.util.invalidateTags(['Tags', 'Lists']));
      dispatch(revalidateOfflineCopies()).catch(logBackgroundError);
      void dispatch(runSync({ isRefresh: true }));
    }
  }, [dispatch, isUnavailable, tagId]);

  if (ownTag) {
    return { status: 'ready', tag: ownTag };
  }
  if (isUnavailable) {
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
