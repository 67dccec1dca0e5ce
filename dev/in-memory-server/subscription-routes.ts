import { addYears } from 'date-fns/addYears';

import type { User } from '@/api/account';
import { SANDBOX_RECEIPT } from '@dev/fakes/fake-billing';

import { HttpError } from './router';
import type { InMemoryServer } from './server';

export function addSubscriptionRoutes(server: InMemoryServer): void {
  server.addRoute<{ receipt: string }>('POST', '/subscription', ({ account, body }): User => {
    if (body.receipt !== SANDBOX_RECEIPT) throw new HttpError(400, 'invalid_receipt');
    return account.updateUser({
      isPremium: true,
      premiumUntil: addYears(new Date(), 1).toISOString(),
    });
  });
}
