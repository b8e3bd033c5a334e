import { useEffect, useEffectEvent, useState } from 'react';
import type { ApiError } from '../../../api/apiErrors';
import { logOut, type MagicLinkSession, verifyMagicLink } from '../../../api/generated';
import { useRequestRunner } from '../../../hooks/useRequestRunner';
import { useServices } from '../../../services/ServicesContext';
import { useAppStore } from '../../../store/hooks';
import { selectCurrentUser } from '../../../store/profileSelectors';
import { selectToken } from '../../../store/sessionSlice';
import { startSession } from '../../../store/sessionThunks';
import { useTheme } from '../../../styles/ThemeProvider';

interface MagicLinkVerification {
  /** Set once the session has started on the device. */
  session: MagicLinkSession | null;
  error: ApiError | null;
  verifyLink: (options: { canSwitchAccount: boolean }) => void;
}

/** Verifies `token` on mount. A link for another account than the signed-in one stays unused. */
export function useMagicLinkVerification(token: string): MagicLinkVerification {
  const { apiClient: client } = useServices();
  const { name: theme } = useTheme();
  const store = useAppStore();
  const { runRequest, error } = useRequestRunner();
  const [session, setSession] = useState<MagicLinkSession | null>(null);

  function verifyLink({ canSwitchAccount }: { canSwitchAccount: boolean }) {
    const previousToken = selectToken(store.getState());
    const expectedEmail = canSwitchAccount ? undefined : selectCurrentUser(store.getState())?.email;

    void runRequest(async () => {
      const { data } = await verifyMagicLink({ client, body: { token, theme, expectedEmail } });
      await store.dispatch(startSession(data));
      setSession(data);
      if (previousToken !== null) {
        void logOut({ client, auth: previousToken, throwOnError: false });
      }
    });
  }

  const verifyOnMount = useEffectEvent(() => verifyLink({ canSwitchAccount: false }));
  useEffect(() => verifyOnMount(), []);

  return { session, error, verifyLink };
}
