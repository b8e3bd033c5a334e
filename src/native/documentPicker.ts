import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import type { DocumentPicker, PickedDocument } from '../services/files';

async function pickAndCopyDocument(): Promise<PickedDocument> {
  // No type filter: providers report KML, GPX and GeoJSON under many types, or under none.
  const [document] = await pick();
  const name = document.name ?? 'places';
  // An upload needs a file of known length, and a content:// URI can be a stream from a cloud drive.
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: name.replaceAll('/', '-') }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying ${document.uri} failed: ${copy.copyError}`);
  }
  return {
    uri: copy.localUri,
    name,
    // Android refuses to send a multipart file that has no content type.
    mimeType: document.type ?? 'application/octet-stream',
    sizeInBytes: document.size,
  };
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      return await pickAndCopyDocument();
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
