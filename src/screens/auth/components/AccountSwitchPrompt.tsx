import { FormActions } from '../../../components/account/FormActions';
import { StatusBanner } from '../../../components/common/StatusBanner';
import { TextButton } from '../../../components/common/TextButton';
import { ThemedText } from '../../../components/common/ThemedText';
import { ScreenIntroduction } from '../../../components/layout/ScreenIntroduction';
import { formatQuantity } from '../../../domain/formatting';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentUser } from '../../../store/profileSelectors';
import { selectUnsentRecordCount } from '../../../store/queueSelectors';

interface AccountSwitchPromptProps {
  onConfirm: () => void;
  onCancel: () => void;
}

export function AccountSwitchPrompt({ onConfirm, onCancel }: AccountSwitchPromptProps) {
  const currentUser = useAppSelector(selectCurrentUser);
  const unsentRecordCount = useAppSelector(selectUnsentRecordCount);

  return (
    <>
      <ScreenIntroduction
        hue="info"
        icon="account-switch-outline"
        isCentered
        message={
          <>
            This link is for a different account. You're signed in as{' '}
            <ThemedText variant="controlMedium">{currentUser?.email}</ThemedText>.
          </>
        }
        title="Switch accounts?"
      />
      <FormActions>
        {unsentRecordCount > 0 && (
          <StatusBanner
            hue="warning"
            icon="cloud-upload"
            message="Unsynced changes stay on this phone until you sign back in."
            title={`${formatQuantity(unsentRecordCount, 'change')} waiting to sync`}
          />
        )}
        <TextButton label="Switch account" onPress={onConfirm} />
        <TextButton label="Stay signed in" onPress={onCancel} variant="secondary" />
      </FormActions>
    </>
  );
}
