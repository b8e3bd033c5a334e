import type { ImportDetail } from '../../../api/generated';
import { importsApi, useGetImportQuery } from '../../../api/importsApi';

const POLLING_INTERVAL_MS = 1000;

interface ImportQuery {
  data?: ImportDetail;
  error?: unknown;
  refetch: () => unknown;
}

/** Reads an import, and polls it while it runs. */
export function usePolledImport(importId: string, isEnabled = true): ImportQuery {
  const { data } = importsApi.endpoints.getImport.useQueryState(importId);
  return useGetImportQuery(importId, {
    pollingInterval: data?.status === 'running' ? POLLING_INTERVAL_MS : 0,
    skip: !isEnabled,
  });
}
