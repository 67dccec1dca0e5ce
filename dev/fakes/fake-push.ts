import type { Push, PushMessage, PushRegistration } from '@/services/push';
import { createEmitter } from '@dev/fakes/emitter';

export class FakePush implements Push {
  registration: PushRegistration = { status: 'granted', token: 'fake-push-token' };
  private readonly messages = createEmitter<PushMessage>();

  async register() {
    return this.registration;
  }

  onMessage = this.messages.subscribe;
  deliverMessage = this.messages.emit;
}
