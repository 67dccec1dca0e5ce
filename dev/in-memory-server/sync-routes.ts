import type { PushChange, PushResult } from '@/api/sync';

import type { InMemoryServer } from './server';

export function addSyncRoutes(server: InMemoryServer): void {
  server.addRoute<{ changes: PushChange[] }>('POST', '/sync/push', ({ account, body }) => {
    const results = body.changes.map((change): PushResult => {
      const code = account.getRejectionCode(change) ?? null;
      return {
        id: change.id,
        status: code ? 'rejected' : 'applied',
        code,
        message: code,
        survivingId: null,
      };
    });
    account.applyChanges(body.changes.filter((_, index) => results[index]?.status === 'applied'));
    return { results };
  });
  server.addRoute('GET', '/sync/pull', ({ account, query }) =>
    account.getPage(query.since, server.pullPageSize),
  );
  server.addRoute('PUT', '/artwork/{photoId}', () => undefined);
}
