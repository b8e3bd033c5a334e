import { type ReactNode, useMemo } from 'react';
import { useSessionState } from '../../hooks/useSessionState';
import { BlockDialog } from './BlockDialog';
import { type Moderation, ModerationContext, type ModerationTarget } from './ModerationContext';
import { ReportSheet } from './ReportSheet';
import { useOnlineGuard } from './useOnlineGuard';

interface ModerationPrompt {
  action: 'block' | 'report';
  target: ModerationTarget;
}

interface ModerationProviderProps {
  children: ReactNode;
}

/** Holds the one report sheet and block dialog, so that no card or row mounts its own. */
export function ModerationProvider({ children }: ModerationProviderProps) {
  const runIfOnline = useOnlineGuard();
  const [prompt, setPrompt] = useSessionState<ModerationPrompt>();
  const closePrompt = () => setPrompt(null);

  const moderation = useMemo<Moderation>(
    () => ({
      buildModerationItems: target => [
        {
          label: `Report ${target.targetType}`,
          icon: 'alert-octagon-outline',
          onPress: () => runIfOnline(() => setPrompt({ action: 'report', target })),
        },
        {
          label: `Block @${target.owner.handle}`,
          icon: 'account-cancel-outline',
          isDestructive: true,
          onPress: () => runIfOnline(() => setPrompt({ action: 'block', target })),
        },
      ],
    }),
    [runIfOnline, setPrompt],
  );

  return (
    <ModerationContext value={moderation}>
      {children}
      {prompt?.action === 'report' && <ReportSheet onClose={closePrompt} target={prompt.target} />}
      {prompt?.action === 'block' && (
        <BlockDialog
          onBlocked={prompt.target.onBlocked}
          onClose={closePrompt}
          user={prompt.target.owner}
        />
      )}
    </ModerationContext>
  );
}
