import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { deleteCurrentUser } from '../../api/generated';
import { FormActions } from '../../components/account/FormActions';
import { RequestErrorBanner } from '../../components/account/RequestErrorBanner';
import { Icon } from '../../components/common/Icon';
import { LabeledTextField } from '../../components/common/LabeledTextField';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { TextButton } from '../../components/common/TextButton';
import { useToast } from '../../components/common/ToastProvider';
import { ExportSheet } from '../../components/export/ExportSheet';
import { ScreenIntroduction } from '../../components/layout/ScreenIntroduction';
import { ScreenScaffold } from '../../components/layout/ScreenScaffold';
import { useRequestRunner } from '../../hooks/useRequestRunner';
import { useServices } from '../../services/ServicesContext';
import { selectIsOnline } from '../../store/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { logBackgroundError } from '../../store/logBackgroundError';
import { eraseDeletedAccount } from '../../store/sessionThunks';
import { spacing } from '../../styles/tokens';
import { DeletionSummary } from './components/DeletionSummary';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen() {
  const { apiClient: client } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const isOnline = useAppSelector(selectIsOnline);
  const { runRequest, isPending, error } = useRequestRunner();
  const [confirmationText, setConfirmationText] = useState('');
  const [isExportSheetVisible, setIsExportSheetVisible] = useState(false);
  const isConfirmed = confirmationText.trim().toUpperCase() === CONFIRMATION_WORD;

  async function deleteAccount() {
    await deleteCurrentUser({ client });
    showToast('Your account has been deleted');
    await dispatch(eraseDeletedAccount()).catch(logBackgroundError);
  }

  return (
    <ScreenScaffold isScrollable title="Delete account">
      <ScreenIntroduction
        hue="danger"
        icon="trash-can-outline"
        message="Your content is hidden at once and permanently erased within 30 days. You'll be signed out."
        title="This can't be undone"
      />
      <DeletionSummary />
      <TextButton
        icon="tray-arrow-up"
        isDisabled={isPending}
        label="Export my data first"
        onPress={() => setIsExportSheetVisible(true)}
        style={styles.exportButton}
        variant="link"
      />
      <LabeledTextField
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        onChangeText={setConfirmationText}
        readOnly={isPending}
        trailing={isConfirmed && <Icon color="successFg" name="check-circle" />}
        value={confirmationText}
      />
      <FormActions>
        {isOnline ? (
          <RequestErrorBanner defaultTitle="Couldn't delete your account" error={error} />
        ) : (
          <OfflineBanner message="Reconnect to delete your account." />
        )}
        <TextButton
          isBusy={isPending}
          isDisabled={!isConfirmed || !isOnline}
          label="Delete account"
          onPress={() => void runRequest(deleteAccount)}
          variant="destructive"
        />
        <TextButton
          isDisabled={isPending}
          label="Keep my account"
          onPress={() => navigation.goBack()}
          variant="secondary"
        />
      </FormActions>
      {isExportSheetVisible && <ExportSheet onClose={() => setIsExportSheetVisible(false)} />}
    </ScreenScaffold>
  );
}

const styles = StyleSheet.create({
  exportButton: {
    alignSelf: 'flex-start',
    marginBottom: -spacing.space8,
    marginTop: -spacing.space12,
  },
});
