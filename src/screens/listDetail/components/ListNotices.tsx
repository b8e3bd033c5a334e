import { OfflineBanner } from '../../../components/common/OfflineBanner';
import { StatusBanner } from '../../../components/common/StatusBanner';
import { formatQuantity } from '../../../domain/formatting';
import type { DisplayList } from '../../../domain/list';
import { SYNC_FAILURE_MESSAGES } from '../../../domain/syncFailure';
import { selectIsOnline } from '../../../store/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSyncFailureReason } from '../../../store/queueSelectors';
import { syncNow } from '../../../sync/runSync';

interface ListNoticesProps {
  list: DisplayList;
  isOwn: boolean;
}

export function ListNotices({ list, isOwn }: ListNoticesProps) {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const failureReason = useAppSelector(state => selectSyncFailureReason(state, list.id));

  return (
    <>
      {failureReason !== null && (
        <StatusBanner
          action={{ label: 'Retry', onPress: () => void dispatch(syncNow()) }}
          hue="danger"
          icon="cloud-alert"
          message={SYNC_FAILURE_MESSAGES[failureReason]}
          title="This list couldn't sync"
        />
      )}
      {failureReason === null && !isOnline && (
        <OfflineBanner
          message={
            isOwn ? 'Changes will sync when you reconnect.' : 'This list may be out of date.'
          }
        />
      )}
      {list.unavailableTagCount > 0 && (
        <StatusBanner
          hue="neutral"
          icon="map-marker-question-outline"
          message="Places return if they're shared again."
          title={`${formatQuantity(list.unavailableTagCount, 'place is', 'places are')} no longer available`}
        />
      )}
    </>
  );
}
