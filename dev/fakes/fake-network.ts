import type { Network } from '@/services/network';
import { createEmitter } from '@dev/fakes/emitter';

export class FakeNetwork implements Network {
  private isConnected = true;
  private readonly changes = createEmitter<boolean>();

  async isOnline() {
    return this.isConnected;
  }

  onChange = this.changes.subscribe;

  setOnline(isOnline: boolean) {
    this.isConnected = isOnline;
    this.changes.emit(isOnline);
  }
}
