import { addAccountRoutes } from './account-routes';
import { addCatalogRoutes } from './catalog-routes';
import { addImportRoutes } from './import-routes';
import { InMemoryServer } from './server';
import { addSharingRoutes } from './sharing-routes';
import { addSubscriptionRoutes } from './subscription-routes';
import { addSyncRoutes } from './sync-routes';

export function createInMemoryServer(): InMemoryServer {
  const server = new InMemoryServer();
  addAccountRoutes(server);
  addCatalogRoutes(server, []);
  addImportRoutes(server);
  addSharingRoutes(server);
  addSubscriptionRoutes(server);
  addSyncRoutes(server);
  return server;
}
