import type { DocumentPicker, PickedDocument } from '../../src/services/files';

export class FakeDocumentPicker implements DocumentPicker {
  /** What the user selects next. Null cancels the picker. */
  document: PickedDocument | null = {
    uri: 'file:///tmp/places.csv',
    name: 'places.csv',
    mimeType: 'text/csv',
    sizeInBytes: 1024,
  };

  async pickDocument() {
    return this.document;
  }
}
