interface InfiniteQuery {
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage: () => unknown;
}

export function loadNextPage({ hasNextPage, isFetching, fetchNextPage }: InfiniteQuery): void {
  if (hasNextPage && !isFetching) {
    fetchNextPage();
  }
}
