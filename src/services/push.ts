export type PushRegistration =
  { status: 'granted'; token: string } | { status: 'denied' | 'unavailable' };

export interface PushMessage {
  title: string;
  body: string;
  /** True when the user tapped the notification, false when it arrived in the foreground. */
  wasOpened: boolean;
}

export interface Push {
  /** Asks for the notification permission if it is undetermined. */
  register(): Promise<PushRegistration>;
  /** Returns a function that removes the listener. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}

/** The implementation for a build that has no push provider. */
export const unavailablePush: Push = {
  register: async () => ({ status: 'unavailable' }),
  onMessage: () => () => undefined,
};
