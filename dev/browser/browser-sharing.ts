import type { LocalFile } from '@/services/files';
import { FakeSharing } from '@dev/fakes/fake-sharing';

/** Stands in for the share sheet: text goes to the clipboard and a file is downloaded. */
export class BrowserSharing extends FakeSharing {
  override async shareText(text: string) {
    await super.shareText(text);
    await navigator.clipboard.writeText(text);
  }

  override async shareFile(file: LocalFile) {
    await super.shareFile(file);
    Object.assign(document.createElement('a'), { href: file.uri, download: file.name }).click();
  }
}
