import { randomUUID } from 'node:crypto';

import { create as createClient, type AxiosInstance } from 'axios';

import type { Session } from '@/api/auth';
import { getDefaultFolderId, getSeasonId } from '@/domain/derived-ids';
import type { Category, Entity, Item, RecordFields } from '@/domain/records';
import { SANDBOX_RECEIPT } from '@dev/fakes/fake-billing';

import { getNextApiUrl } from './addresses';

export const TEST_CODE = '000000';

export const createTestEmail = () => `${randomUUID().slice(0, 13)}@sayso.test`;

export interface UserOptions {
  /** The address of an existing account starts another session of it. */
  email?: string;
  displayName?: string;
  isPremium?: boolean;
}

type ItemFields = Partial<RecordFields<'item'>> & { title: string };

/** A signed-in account that seeds and inspects data through the real API. */
export class TestUser {
  private constructor(
    readonly id: string,
    readonly email: string,
    readonly session: Session,
    /** Paths are relative to /api/v1. A status outside 2xx throws. */
    readonly api: AxiosInstance,
  ) {}

  static async signIn({ email = createTestEmail(), displayName, isPremium }: UserOptions = {}) {
    const api = createClient({ baseURL: `${getNextApiUrl()}/api/v1`, proxy: false });
    await api.post('/auth/codes', { email });
    const { token, user } = (await api.post('/auth/sessions', { email, code: TEST_CODE })).data;
    api.defaults.headers.Authorization = `Bearer ${token}`;
    if (displayName) await api.patch('/account', { displayName });
    if (isPremium) await api.post('/subscription', { receipt: SANDBOX_RECEIPT });
    return new TestUser(user.id, email, { token, user }, api);
  }

  /** Creates a record, or edits the one with `id`, and returns its id. */
  async saveRecord<E extends Entity>(
    entity: E,
    fields: Partial<RecordFields<E>>,
    id: string = randomUUID(),
  ): Promise<string> {
    const change = { entity, id, updatedAt: new Date().toISOString(), fields };
    const [result] = (await this.api.post('/sync/push', { changes: [change] })).data.results;
    if (result.status === 'rejected') throw new Error(`The ${entity} was rejected: ${result.code}`);
    return id;
  }

  savePerson(name: string): Promise<string> {
    return this.saveRecord('person', { name });
  }

  /** Saves an item with exactly these fields. The category defaults to movie. */
  saveItem({ category = 'movie', ...fields }: ItemFields): Promise<string> {
    const folderId = getDefaultFolderId(this.id, category);
    return this.saveRecord('item', { category, folderId, ...fields });
  }

  /** Saves the first search result for `query` with its details and seasons, as Quick Add does. */
  async saveCatalogItem(category: Category, query: string, fields: Partial<ItemFields> = {}) {
    const isPlace = category === 'place';
    const { data } = await this.api.get(isPlace ? '/places/search' : '/catalog/search', {
      params: isPlace ? { query } : { query, category },
    });
    if (data.results.length === 0) throw new Error(`No ${category} matches "${query}"`);
    const { id: externalId, seasonCount, ...details } = data.results[0];
    const externalSource = isPlace ? 'places' : 'catalog';
    const itemId = await this.saveItem({ ...details, externalId, externalSource, ...fields });
    for (let number = 1; number <= (seasonCount ?? 0); number++) {
      await this.saveRecord('season', { itemId, number, done: false }, getSeasonId(itemId, number));
    }
    return itemId;
  }

  /** Returns the items that the server holds. Use it with `expect.poll`. */
  async getItems(): Promise<Item[]> {
    return (await this.api.get('/sync/pull')).data.items;
  }

  /** Both users need a display name. */
  async connectTo(other: TestUser): Promise<void> {
    const { code } = (await this.api.post('/invites')).data;
    await other.api.post('/invites/redeem', { code });
  }
}
