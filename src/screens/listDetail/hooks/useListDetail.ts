import { skipToken } from '@reduxjs/toolkit/query';
import { type ListWithTags, useGetListQuery } from '../../../api/listsApi';
import { useAppSelector } from '../../../store/hooks';
import { selectOwnList, selectOwnListTags } from '../../../store/listSelectors';

export interface LoadedList extends ListWithTags {
  isOwn: boolean;
}

export type UnloadedListState =
  | { status: 'loading' | 'unavailable' }
  | { status: 'failed'; query: { error?: unknown; refetch: () => unknown } };

type ListDetailState = UnloadedListState | ({ status: 'ready' } & LoadedList);

/** Reads the user's own list from the store, and any other list from the server. */
export function useListDetail(listId: string): ListDetailState {
  const ownList = useAppSelector(state => selectOwnList(state, listId));
  const ownListTags = useAppSelector(state => selectOwnListTags(state, listId));
  const query = useGetListQuery(ownList ? skipToken : listId);

  if (ownList) {
    return { status: 'ready', isOwn: true, list: ownList, tags: ownListTags };
  }
  if (query.currentData === null) {
    return { status: 'unavailable' };
  }
  if (query.currentData) {
    return { status: 'ready', isOwn: false, ...query.currentData };
  }
  return query.isError ? { status: 'failed', query } : { status: 'loading' };
}
