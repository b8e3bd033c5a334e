import { useMemo } from 'react';
import { buildListShareUrl, buildTagShareUrl } from '../../domain/shareLinks';
import { useServices } from '../../services/ServicesContext';
import { useToast } from '../common/ToastProvider';

/** Each action opens the system's share sheet. A failure shows a toast instead of rejecting. */
interface ShareActions {
  shareTag: (tag: { id: string; title: string }) => Promise<void>;
  shareList: (list: { id: string; name: string }) => Promise<void>;
  shareHandle: (handle: string) => Promise<void>;
}

export function useShareActions(): ShareActions {
  const { config, shareSheet } = useServices();
  const showToast = useToast();

  return useMemo(() => {
    const shareText = (text: string) =>
      shareSheet.shareText(text).catch(() => showToast("Couldn't share. Try again."));

    return {
      shareTag: ({ id, title }) =>
        shareText(`${title} on Pinfolio\n${buildTagShareUrl(config.serverUrl, id)}`),
      shareList: ({ id, name }) =>
        shareText(`${name} on Pinfolio\n${buildListShareUrl(config.serverUrl, id)}`),
      shareHandle: handle => shareText(`Add me on Pinfolio. My handle is @${handle}`),
    };
  }, [config.serverUrl, shareSheet, showToast]);
}
