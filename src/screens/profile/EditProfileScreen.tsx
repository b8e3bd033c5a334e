import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { RequestErrorBanner } from '../../components/account/RequestErrorBanner';
import { FormTextField } from '../../components/common/FormTextField';
import { TextButton } from '../../components/common/TextButton';
import { useToast } from '../../components/common/ToastProvider';
import { UnsavedChangesGuard } from '../../components/forms/UnsavedChangesGuard';
import { ScreenScaffold } from '../../components/layout/ScreenScaffold';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentUser } from '../../store/profileSelectors';
import { AvatarEditor } from './components/AvatarEditor';
import { useProfileForm } from './hooks/useProfileForm';

export function EditProfileScreen() {
  const navigation = useNavigation();
  const showToast = useToast();
  const user = useAppSelector(selectCurrentUser);
  const { form, saveProfile, isPending, isSaved, error } = useProfileForm({
    displayName: user?.displayName ?? '',
    handle: user?.handle ?? '',
  });

  // In an effect, because UnsavedChangesGuard must first render with `hasChanges` false.
  useEffect(() => {
    if (isSaved) {
      showToast('Profile saved');
      navigation.goBack();
    }
  }, [isSaved, navigation, showToast]);

  return (
    <ScreenScaffold
      headerRight={
        <TextButton isBusy={isPending} isCompact label="Save" onPress={() => void saveProfile()} />
      }
      isScrollable
      title="Edit profile"
    >
      {user && <AvatarEditor user={user} />}
      <RequestErrorBanner defaultTitle="Couldn't save your profile" error={error} />
      <FormTextField
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        control={form.control}
        enterKeyHint="next"
        label="Display name"
        name="displayName"
        onSubmitEditing={() => form.setFocus('handle')}
        readOnly={isPending}
        submitBehavior="submit"
      />
      <FormTextField
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        control={form.control}
        enterKeyHint="done"
        hint="Friends find you by your handle"
        keyboardType="ascii-capable"
        label="Handle"
        name="handle"
        onSubmitEditing={() => void saveProfile()}
        readOnly={isPending}
      />
      <UnsavedChangesGuard hasChanges={form.formState.isDirty && !isSaved} />
    </ScreenScaffold>
  );
}
