import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { ApiError } from '../../api/apiErrors';
import type { MagicLinkSession } from '../../api/generated';
import { useToast } from '../../components/common/ToastProvider';
import { ScreenScaffold } from '../../components/layout/ScreenScaffold';
import { AccountSwitchPrompt } from './components/AccountSwitchPrompt';
import { ExpiredLinkForm } from './components/ExpiredLinkForm';
import { SignInFailure } from './components/SignInFailure';
import { SignInProgress } from './components/SignInProgress';
import { useMagicLinkNavigation } from './hooks/useMagicLinkNavigation';
import { useMagicLinkVerification } from './hooks/useMagicLinkVerification';

type MagicLinkScreenProps = StaticScreenProps<ReactNavigation.RootParamList['MagicLink']>;

export function MagicLinkScreen({ route }: MagicLinkScreenProps) {
  const showToast = useToast();
  const { session, error, verifyLink } = useMagicLinkVerification(route.params.token);
  const { linkRequest, closeLinkScreens } = useMagicLinkNavigation();

  const completeSignIn = useEffectEvent(({ passwordPrompt, user }: MagicLinkSession) => {
    if (passwordPrompt === null) {
      closeLinkScreens();
      showToast(`Signed in as ${user.email}`);
    } else {
      closeLinkScreens({ name: 'Password', params: { prompt: passwordPrompt } });
    }
  });

  useEffect(() => {
    if (session !== null) {
      // Deferred, because the navigator stores its signed-in routes in an effect of this commit.
      void Promise.resolve().then(() => completeSignIn(session));
    }
  }, [session]);

  function closeScreen() {
    closeLinkScreens();
  }

  function renderFailure(apiError: ApiError) {
    switch (apiError.code) {
      case 'magic_link_expired':
        return (
          <ExpiredLinkForm
            linkRequest={linkRequest}
            onClose={closeScreen}
            onLinkSent={params => closeLinkScreens({ name: 'MagicLinkSent', params })}
          />
        );
      case 'account_mismatch':
        return (
          <AccountSwitchPrompt
            onCancel={closeScreen}
            onConfirm={() => verifyLink({ canSwitchAccount: true })}
          />
        );
      default:
        return (
          <SignInFailure
            error={apiError}
            onClose={closeScreen}
            onRetry={() => verifyLink({ canSwitchAccount: false })}
          />
        );
    }
  }

  if (error === null) {
    return <SignInProgress />;
  }
  return (
    <ScreenScaffold isScrollable onBack={closeScreen} title="">
      {renderFailure(error)}
    </ScreenScaffold>
  );
}
