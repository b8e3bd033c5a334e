import { useNavigation } from '@react-navigation/native';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { formatQuantity } from '../../domain/formatting';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { selectIsOnline } from '../../store/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  type FailedRecord,
  selectFailedRecords,
  selectNextRetryAtMs,
} from '../../store/queueSelectors';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { syncNow } from '../../sync/runSync';
import { OfflineBanner } from '../common/OfflineBanner';
import { StatusBanner } from '../common/StatusBanner';

interface SyncStatusBannerProps {
  style?: StyleProp<ViewStyle>;
}

export function SyncStatusBanner({ style }: SyncStatusBannerProps) {
  const styles = useThemedStyles(buildStyles);
  const failedRecords = useAppSelector(selectFailedRecords);
  const isOnline = useAppSelector(selectIsOnline);

  if (failedRecords.length > 0) {
    return <SyncFailureBanner failedRecords={failedRecords} style={[styles.banner, style]} />;
  }
  if (isOnline) {
    return null;
  }
  return (
    <OfflineBanner message="Changes will sync when you reconnect." style={[styles.banner, style]} />
  );
}

interface SyncFailureBannerProps extends SyncStatusBannerProps {
  failedRecords: FailedRecord[];
}

function SyncFailureBanner({ failedRecords, style }: SyncFailureBannerProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const remainingSeconds = useRemainingSeconds(useAppSelector(selectNextRetryAtMs));
  const openableRecord = failedRecords.find(record => record.kind !== 'profile');

  function openRecord({ kind, id }: FailedRecord) {
    if (kind === 'tag') {
      navigation.navigate('TagDetail', { tagId: id });
    } else {
      navigation.navigate('ListDetail', { listId: id });
    }
  }

  return (
    <StatusBanner
      action={{ label: 'Retry', onPress: () => void dispatch(syncNow()) }}
      hue="danger"
      icon="cloud-alert"
      message={isOnline ? formatRetryMessage(remainingSeconds) : 'Trying again when you reconnect'}
      onPress={openableRecord && (() => openRecord(openableRecord))}
      style={style}
      title={`${formatQuantity(failedRecords.length, getRecordNoun(failedRecords))} couldn't sync`}
    />
  );
}

function getRecordNoun(records: FailedRecord[]): string {
  return ['tag', 'list'].find(kind => records.every(record => record.kind === kind)) ?? 'change';
}

function formatRetryMessage(remainingSeconds: number | null): string {
  if (remainingSeconds === null) {
    return 'Still saved on this phone';
  }
  return remainingSeconds > 0 ? `Trying again in ${remainingSeconds} s` : 'Trying again…';
}

const buildStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ banner: { marginHorizontal: spacing.space16, marginTop: spacing.space8 } });
