import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { buildUploadOptions } from '../../../api/apiClient';
import { type ApiError, toApiError } from '../../../api/apiErrors';
import { createImport } from '../../../api/generated';
import { importsApi } from '../../../api/importsApi';
import { useServices } from '../../../services/ServicesContext';
import type { PickedDocument } from '../../../services/files';
import { useAppDispatch } from '../../../store/hooks';

const MAX_FILE_BYTES = 50 * 1024 * 1024;
const FILE_TOO_LARGE_ERROR: ApiError = { kind: 'refused', code: 'file_too_large', fieldErrors: {} };

type UploadState =
  | { status: 'idle' }
  | { status: 'uploading'; fileName: string }
  | { status: 'failed'; error: ApiError };

interface ImportUpload {
  uploadState: UploadState;
  /** Uploads the file that the user picks, and opens its preview. */
  chooseFile: () => Promise<void>;
}

export function useImportUpload(): ImportUpload {
  const { apiClient: client, documentPicker, fileStorage } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [uploadState, setUploadState] = useState<UploadState>({ status: 'idle' });

  async function uploadDocument(document: PickedDocument) {
    if (document.sizeInBytes !== null && document.sizeInBytes > MAX_FILE_BYTES) {
      setUploadState({ status: 'failed', error: FILE_TOO_LARGE_ERROR });
      return;
    }
    setUploadState({ status: 'uploading', fileName: document.name });
    const form = new FormData();
    await fileStorage.appendFileToForm(form, 'file', document);
    const { data: preview } = await createImport({ client, ...buildUploadOptions(form) });
    await dispatch(importsApi.util.upsertQueryData('getImport', preview.id, preview));
    if (navigation.isFocused()) {
      navigation.navigate('ImportDetail', { importId: preview.id });
    }
    setUploadState({ status: 'idle' });
  }

  async function chooseFile() {
    try {
      const document = await documentPicker.pickDocument();
      if (document) {
        await uploadDocument(document);
      }
    } catch (error) {
      setUploadState({ status: 'failed', error: toApiError(error) });
    }
  }

  return { uploadState, chooseFile };
}
