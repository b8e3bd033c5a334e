import type { LocalFile } from '../../src/services/files';
import type { ShareSheet } from '../../src/services/system';

export class FakeShareSheet implements ShareSheet {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: LocalFile[] = [];

  async shareText(text: string) {
    this.sharedTexts.push(text);
  }

  async shareFile(file: LocalFile) {
    this.sharedFiles.push(file);
  }
}
