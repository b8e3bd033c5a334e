import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { requestMagicLink } from '../../../api/generated';
import { FormActions } from '../../../components/account/FormActions';
import { RequestErrorBanner } from '../../../components/account/RequestErrorBanner';
import { showFieldErrors } from '../../../components/account/showFieldErrors';
import { TextButton } from '../../../components/common/TextButton';
import { ScreenIntroduction } from '../../../components/layout/ScreenIntroduction';
import { emailFormSchema } from '../../../domain/accountForms';
import { useRequestRunner } from '../../../hooks/useRequestRunner';
import { useServices } from '../../../services/ServicesContext';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentUser } from '../../../store/profileSelectors';
import type { LinkRequest } from '../hooks/useMagicLinkNavigation';
import { CloseLinkButton } from './CloseLinkButton';
import { EmailField } from './EmailField';

interface ExpiredLinkFormProps {
  linkRequest: LinkRequest | undefined;
  onLinkSent: (linkRequest: LinkRequest) => void;
  onClose: () => void;
}

export function ExpiredLinkForm({ linkRequest, onLinkSent, onClose }: ExpiredLinkFormProps) {
  const { apiClient: client } = useServices();
  const currentUser = useAppSelector(selectCurrentUser);
  const form = useForm({
    defaultValues: { email: linkRequest?.email ?? currentUser?.email ?? '' },
    resolver: zodResolver(emailFormSchema),
  });
  const { runRequest, isPending, error } = useRequestRunner(apiError =>
    showFieldErrors(form, apiError),
  );

  const sendLink = form.handleSubmit(({ email }) =>
    runRequest(async () => {
      const body = { email, isPasswordReset: linkRequest?.isPasswordReset ?? false };
      await requestMagicLink({ client, body });
      onLinkSent(body);
    }),
  );

  return (
    <>
      <ScreenIntroduction
        hue="warning"
        icon="timer-sand-complete"
        isCentered
        message="Links work once and last 15 minutes."
        title="This link has expired"
      />
      <EmailField
        control={form.control}
        enterKeyHint="send"
        name="email"
        onSubmitEditing={() => void sendLink()}
        readOnly={isPending}
      />
      <FormActions>
        <RequestErrorBanner error={error} />
        <TextButton isBusy={isPending} label="Send a new link" onPress={() => void sendLink()} />
        <CloseLinkButton onPress={onClose} />
      </FormActions>
    </>
  );
}
