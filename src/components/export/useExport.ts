import { format as formatDate } from 'date-fns/format';
import { useEffect, useRef, useState } from 'react';
import { buildAuthorizationHeaders } from '../../api/apiClient';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToken } from '../../store/sessionSlice';
import { syncNow } from '../../sync/runSync';
import type { ExportFormat } from './exportFormats';

type ExportStatus = 'idle' | 'exporting' | 'failed';

interface Export {
  exportStatus: ExportStatus;
  exportData: (format: ExportFormat) => Promise<void>;
}

export function useExport(onExported: () => void): Export {
  const { config, fileStorage, shareSheet } = useServices();
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectToken);
  const [exportStatus, setExportStatus] = useState<ExportStatus>('idle');
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function exportData({ extension, mimeType }: ExportFormat) {
    setExportStatus('exporting');
    try {
      // The server writes the file, so it needs the unsent changes first.
      await dispatch(syncNow());
      const file = await fileStorage.downloadFile({
        url: `${config.serverUrl}/exports/${extension}`,
        headers: token === null ? {} : buildAuthorizationHeaders(token),
        fileName: `pinfolio-${formatDate(new Date(), 'yyyy-MM-dd')}.${extension}`,
        mimeType,
      });
      // Closing the sheet cancels the export.
      if (isMountedRef.current) {
        await shareSheet.shareFile(file);
        onExported();
      }
    } catch {
      setExportStatus('failed');
    }
  }

  return { exportStatus, exportData };
}
