import { StyleSheet } from 'react-native';
import { StatusBanner } from '../../../components/common/StatusBanner';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import type { SaveFailure } from '../hooks/useTagSaving';

const FAILURE_TEXTS: Record<SaveFailure, { title: string; message: string }> = {
  listFull: { title: 'One of the lists is full', message: 'Choose another list, then save again.' },
  storageError: {
    title: "Couldn't save this tag",
    message: 'Your phone may be out of storage. Free up some space, then save again.',
  },
  tagDeleted: {
    title: 'This tag was deleted on another device',
    message: 'Save again to keep it as a new tag, without its earlier photos.',
  },
};

interface SaveFailureBannerProps {
  failure: SaveFailure;
}

export function SaveFailureBanner({ failure }: SaveFailureBannerProps) {
  const styles = useThemedStyles(buildStyles);
  return (
    <StatusBanner
      {...FAILURE_TEXTS[failure]}
      hue="danger"
      icon="alert-circle"
      style={styles.banner}
    />
  );
}

const buildStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    banner: { marginHorizontal: spacing.space16, marginVertical: spacing.space4 },
  });
