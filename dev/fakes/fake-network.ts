import type { Network } from '@/services/network';
import { createEmitter } from '@dev/fakes/emitter';

export class FakeNetwork implements Network {
  private readonly changes = createEmitter<boolean>();

  onChange = this.changes.subscribe;
  setOnline = this.changes.emit;
}
