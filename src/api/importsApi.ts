import { TRANSFER_TIMEOUT_MS } from './apiClient';
import { baseApi } from './baseApi';
import {
  confirmImport,
  getImport,
  type ImportDetail,
  type ImportPage,
  type ImportSummary,
  listImports,
  type Visibility,
} from './generated';

export const importsApi = baseApi.enhanceEndpoints({ addTagTypes: ['Imports'] }).injectEndpoints({
  endpoints: build => ({
    listRecentImports: build.query<ImportSummary[], void>({
      query: () => client => listImports({ client }),
      transformResponse: (page: ImportPage) => page.results,
      providesTags: [{ type: 'Imports', id: 'recent' }],
    }),
    getImport: build.query<ImportDetail, string>({
      query: importId => client => getImport({ client, path: { importId } }),
      providesTags: (_result, _error, importId) => [{ type: 'Imports', id: importId }],
    }),
    confirmImport: build.mutation<ImportDetail, { importId: string; visibility: Visibility }>({
      query:
        ({ importId, ...body }) =>
        client =>
          // A server without a task queue runs the whole import before it responds.
          confirmImport({ client, path: { importId }, body, timeout: TRANSFER_TIMEOUT_MS }),
      invalidatesTags: (_result, _error, { importId }) => [
        { type: 'Imports', id: importId },
        { type: 'Imports', id: 'recent' },
      ],
    }),
  }),
});

export const { useConfirmImportMutation, useGetImportQuery, useListRecentImportsQuery } =
  importsApi;
