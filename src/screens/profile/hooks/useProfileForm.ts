import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { ApiError } from '../../../api/apiErrors';
import { updateCurrentUser } from '../../../api/generated';
import { showFieldErrors } from '../../../components/account/showFieldErrors';
import { profileFormSchema, type ProfileFormValues } from '../../../domain/accountForms';
import { useRequestRunner } from '../../../hooks/useRequestRunner';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { replaceCurrentUser } from '../../../store/sessionThunks';

interface ProfileFormState {
  form: UseFormReturn<ProfileFormValues>;
  saveProfile: () => Promise<void>;
  isPending: boolean;
  isSaved: boolean;
  error: ApiError | null;
}

/** Saves directly, not through the sync queue, because only the server knows if a handle is free. */
export function useProfileForm(defaultValues: ProfileFormValues): ProfileFormState {
  const { apiClient: client } = useServices();
  const dispatch = useAppDispatch();
  const form = useForm({ defaultValues, resolver: zodResolver(profileFormSchema) });
  const { runRequest, isPending, error } = useRequestRunner(apiError =>
    showFieldErrors(form, apiError),
  );
  const [isSaved, setIsSaved] = useState(false);

  const saveProfile = form.handleSubmit(body =>
    runRequest(async () => {
      const { data: user } = await updateCurrentUser({ client, body });
      await dispatch(replaceCurrentUser(user));
      setIsSaved(true);
    }),
  );

  return { form, saveProfile, isPending, isSaved, error };
}
