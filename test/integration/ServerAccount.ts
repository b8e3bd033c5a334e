import { randomUUID } from 'node:crypto';
import { createApiClient } from '../../src/api/apiClient';
import { createTag, listFeedTags, listLists, logIn, logOut, signUp } from '../../src/api/generated';
import type { Client } from '../../src/api/generated/client';
import { toDisplayTag } from '../../src/domain/tag';
import { startSession } from '../../src/store/sessionThunks';
import { buildTagFields } from '../factories/tags';
import type { SimulatedDevice } from './SimulatedDevice';

/** A user on the real server, with a session and a reliable connection of the test's own. */
export class ServerAccount {
  private readonly client: Client;
  private readonly credentials = {
    email: `${randomUUID()}@example.com`,
    password: 'lantern-orchard-42',
  };

  private constructor(serverUrl: string) {
    this.client = createApiClient({ serverUrl });
  }

  static async signUp(serverUrl: string) {
    const account = new ServerAccount(serverUrl);
    const { data: session } = await signUp({ client: account.client, body: account.credentials });
    account.client.setConfig({ auth: session.token });
    return account;
  }

  async ensureSignedIn(device: SimulatedDevice) {
    if (device.getToken() === null) {
      const { data: session } = await logIn({ client: this.client, body: this.credentials });
      await device.dispatch(startSession(session));
    }
  }

  async revokeSession(device: SimulatedDevice) {
    const token = device.getToken();
    if (token !== null) {
      await logOut({ client: this.client, auth: token, throwOnError: false });
    }
  }

  async createPublicTag() {
    const { data: tag } = await createTag({
      client: this.client,
      body: buildTagFields({ visibility: 'public' }),
    });
    return toDisplayTag(tag);
  }

  /** Uses other endpoints than the pull, so that a fault in the pull cannot hide itself. */
  async fetchRecords() {
    const { data: tagPage } = await listFeedTags({
      client: this.client,
      query: { segment: 'mine' },
    });
    const { data: listPage } = await listLists({ client: this.client });
    return { tags: tagPage.results, lists: listPage.results };
  }
}
