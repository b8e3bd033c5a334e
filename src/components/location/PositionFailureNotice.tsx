import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PositionRequest } from '../../hooks/usePositionRequest';
import { useServices } from '../../services/ServicesContext';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { IconTile } from '../common/IconTile';
import { ModalBottomSheet } from '../common/ModalBottomSheet';
import { TextButton } from '../common/TextButton';
import { ThemedText } from '../common/ThemedText';
import { useToast } from '../common/ToastProvider';
import { LOCATION_DENIED_NOTICE, POSITION_UNAVAILABLE_MESSAGE } from './locationMessages';

interface PositionFailureNoticeProps {
  request: PositionRequest;
}

/** Reports a denied permission in a sheet, and an unavailable position in a toast. */
export function PositionFailureNotice({
  request: { status, cancelRequest },
}: PositionFailureNoticeProps) {
  const { links } = useServices();
  const styles = useThemedStyles(buildStyles);
  const showToast = useToast();

  useEffect(() => {
    if (status === 'positionUnavailable') {
      showToast(POSITION_UNAVAILABLE_MESSAGE);
    }
  }, [status, showToast]);

  return (
    <ModalBottomSheet isVisible={status === 'permissionDenied'} onClose={cancelRequest}>
      <View style={styles.explanation}>
        <IconTile icon={LOCATION_DENIED_NOTICE.icon} />
        <ThemedText role="heading" variant="headingLarge" style={styles.title}>
          {LOCATION_DENIED_NOTICE.title}
        </ThemedText>
        <ThemedText color="fgSecondary" style={styles.message}>
          {LOCATION_DENIED_NOTICE.message}
        </ThemedText>
      </View>
      <View style={styles.actions}>
        <TextButton label="Open Settings" onPress={() => void links.openSystemSettings()} />
        <TextButton label="Not now" variant="plain" onPress={cancelRequest} />
      </View>
    </ModalBottomSheet>
  );
}

const buildStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    explanation: { alignItems: 'center', gap: spacing.space8, paddingVertical: spacing.space8 },
    title: { marginTop: spacing.space8, textAlign: 'center' },
    message: { textAlign: 'center' },
    actions: { gap: spacing.space4 },
  });
