import type { ApiError } from '../../../api/apiErrors';
import { OFFLINE_MESSAGE } from '../../../api/failureMessages';
import { FormActions } from '../../../components/account/FormActions';
import { TextButton } from '../../../components/common/TextButton';
import {
  ScreenIntroduction,
  type ScreenIntroductionProps,
} from '../../../components/layout/ScreenIntroduction';
import { CloseLinkButton } from './CloseLinkButton';

const EXPLANATION_BY_CAUSE = {
  deactivated: {
    hue: 'danger',
    icon: 'account-cancel-outline',
    title: 'This account is suspended',
    message: "It can't sign in to Pinfolio at the moment.",
  },
  offline: {
    hue: 'neutral',
    icon: 'cloud-off-outline',
    title: OFFLINE_MESSAGE,
    message: 'Reconnect to finish signing in.',
  },
  unknown: {
    hue: 'danger',
    icon: 'alert-circle-outline',
    title: 'Something went wrong',
    message: "We couldn't sign you in.",
  },
} satisfies Record<string, ScreenIntroductionProps>;

function getFailureCause({ code, kind }: ApiError): keyof typeof EXPLANATION_BY_CAUSE {
  if (code === 'account_deactivated') {
    return 'deactivated';
  }
  return kind === 'unreachable' ? 'offline' : 'unknown';
}

interface SignInFailureProps {
  error: ApiError;
  onRetry: () => void;
  onClose: () => void;
}

export function SignInFailure({ error, onRetry, onClose }: SignInFailureProps) {
  const cause = getFailureCause(error);
  return (
    <>
      <ScreenIntroduction isCentered {...EXPLANATION_BY_CAUSE[cause]} />
      <FormActions>
        {cause !== 'deactivated' && <TextButton label="Try again" onPress={onRetry} />}
        <CloseLinkButton onPress={onClose} />
      </FormActions>
    </>
  );
}
