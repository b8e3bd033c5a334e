import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { TEST_SERVER_URL } from '../../dev/servers/testServer';
import * as api from '../../src/api/generated';
import { type Client, createClient } from '../../src/api/generated/client';
import { getSeedPhotoPath } from './photos';
import { CHICAGO_CENTER } from './places';

const TEST_PASSWORD = 'lantern-orchard-42';

type TestUserOptions = api.PatchedProfileUpdateRequest & { email?: string };

function createTestClient(token?: string): Client {
  return createClient({ baseURL: TEST_SERVER_URL, auth: token, proxy: false, throwOnError: true });
}

/** An account with a session of its own, which arranges a test's data through the API. */
export class TestUser {
  readonly id: string;
  readonly email: string;
  readonly handle: string;
  readonly displayName: string;
  readonly password: string;
  readonly token: string;
  readonly client: Client;

  constructor({ token, user }: api.NewSession, password: string) {
    this.id = user.id;
    this.email = user.email;
    this.handle = user.handle;
    this.displayName = user.displayName;
    this.password = password;
    this.token = token;
    this.client = createTestClient(token);
  }

  async createTag(fields: Partial<api.CreateTagData['body']> = {}) {
    const body = { title: 'Untitled place', ...CHICAGO_CENTER, ...fields };
    const { data: tag } = await api.createTag({ client: this.client, body });
    return tag;
  }

  async uploadPhoto(seedPhotoName: string) {
    const file = new File([await readFile(getSeedPhotoPath(seedPhotoName))], seedPhotoName);
    const { data: photo } = await api.uploadPhoto({ client: this.client, body: { file } });
    return photo;
  }

  async createList(fields: api.CreateListData['body'], tags: { id: string }[] = []) {
    let { data: list } = await api.createList({ client: this.client, body: fields });
    for (const tag of tags) {
      const body = { listId: list.id, tagId: tag.id };
      list = (await api.createSave({ client: this.client, body })).data;
    }
    return list;
  }

  async requestFriendship(recipient: TestUser) {
    const body = { toId: recipient.id };
    const { data: friendship } = await api.createFriendship({ client: this.client, body });
    return friendship;
  }

  async addFriend(friend: TestUser) {
    await this.requestFriendship(friend);
    return friend.requestFriendship(this);
  }
}

export async function createTestUser(options: TestUserOptions = {}): Promise<TestUser> {
  const { email = `${options.handle ?? randomUUID().slice(0, 8)}@example.com`, ...profile } =
    options;
  const credentials = { email, password: TEST_PASSWORD };
  const { token } = (await api.signUp({ client: createTestClient(), body: credentials })).data;
  const client = createTestClient(token);
  const { data: user } = await api.updateCurrentUser({ client, body: profile });
  return new TestUser({ token, user }, TEST_PASSWORD);
}

export async function createSession({
  email,
  password,
}: api.LoginRequest): Promise<api.NewSession> {
  return (await api.logIn({ client: createTestClient(), body: { email, password } })).data;
}
