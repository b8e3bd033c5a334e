import type { ApiError } from '../../api/apiErrors';
import { OfflineBanner } from '../common/OfflineBanner';
import { StatusBanner } from '../common/StatusBanner';

const TEXT_BY_CODE: Record<string, { title: string; message?: string }> = {
  invalid_credentials: { title: 'E-mail or password is incorrect' },
  mail_not_sent: {
    title: "We couldn't send the e-mail",
    message: 'Check the address and try again.',
  },
  throttled: { title: 'Too many attempts', message: 'Please wait a while, then try again.' },
};

interface RequestErrorBannerProps {
  error: ApiError | null;
  defaultTitle?: string;
}

export function RequestErrorBanner({
  error,
  defaultTitle = 'Something went wrong',
}: RequestErrorBannerProps) {
  if (error === null) {
    return null;
  }
  const knownText = TEXT_BY_CODE[error.code ?? ''];
  if (!knownText && error.kind === 'unreachable') {
    return <OfflineBanner message="Check your connection and try again." />;
  }
  const text = knownText ?? { title: defaultTitle, message: 'Please try again.' };
  return <StatusBanner hue="danger" icon="alert-circle" {...text} />;
}
