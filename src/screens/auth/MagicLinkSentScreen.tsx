import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { requestMagicLink } from '../../api/generated';
import { FormActions } from '../../components/account/FormActions';
import { RequestErrorBanner } from '../../components/account/RequestErrorBanner';
import { TextButton } from '../../components/common/TextButton';
import { ThemedText } from '../../components/common/ThemedText';
import { useToast } from '../../components/common/ToastProvider';
import { ScreenIntroduction } from '../../components/layout/ScreenIntroduction';
import { ScreenScaffold } from '../../components/layout/ScreenScaffold';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { useRequestRunner } from '../../hooks/useRequestRunner';
import { useServices } from '../../services/ServicesContext';

const RESEND_DELAY_MS = 30_000;

type MagicLinkSentScreenProps = StaticScreenProps<ReactNavigation.RootParamList['MagicLinkSent']>;

export function MagicLinkSentScreen({ route }: MagicLinkSentScreenProps) {
  const { apiClient: client } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const { runRequest, isPending, error } = useRequestRunner();
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const remainingSeconds = useRemainingSeconds(sentAtMs + RESEND_DELAY_MS) ?? 0;
  const canResend = remainingSeconds <= 0;

  async function resendLink() {
    await requestMagicLink({ client, body: route.params });
    setSentAtMs(Date.now());
    showToast('We sent a new link');
  }

  return (
    <ScreenScaffold isScrollable title="">
      <ScreenIntroduction
        icon="email-check-outline"
        isCentered
        message={
          <>
            We sent a link to <ThemedText variant="controlMedium">{route.params.email}</ThemedText>.
            {'\n'}It works once and expires in 15 minutes.
          </>
        }
        title="Check your e-mail"
      />
      <FormActions>
        <RequestErrorBanner error={error} />
        <TextButton
          isBusy={isPending}
          isDisabled={!canResend}
          label={canResend ? 'Send again' : `Send again in ${remainingSeconds} s`}
          onPress={() => void runRequest(resendLink)}
        />
        <TextButton
          label="Use a password instead"
          onPress={() => navigation.goBack()}
          variant="plain"
        />
      </FormActions>
    </ScreenScaffold>
  );
}
