import type { LocalFile } from '@/services/files';
import type { Sharing } from '@/services/sharing';
import { createEmitter } from '@dev/fakes/emitter';

export class FakeSharing implements Sharing {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: LocalFile[] = [];
  private readonly incomingShares = createEmitter<string>();
  private readonly pendingShares: string[] = [];

  async shareText(text: string) {
    this.sharedTexts.push(text);
  }

  async shareFile(file: LocalFile) {
    this.sharedFiles.push(file);
  }

  onIncomingShare(listener: (text: string) => void) {
    this.pendingShares.splice(0).forEach((text) => listener(text));
    return this.incomingShares.subscribe(listener);
  }

  /** Simulates another app sharing `text` with Sayso. */
  receiveShare(text: string) {
    if (this.incomingShares.hasListeners()) this.incomingShares.emit(text);
    else this.pendingShares.push(text);
  }
}
