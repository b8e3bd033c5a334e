import { randomUUID } from 'node:crypto';
import type { CurrentUser, NewSession, Tag, TagList, UserSummary } from '../../src/api/generated';
import { toUserSummary } from '../../src/store/profileSelectors';
import { buildTagList } from '../factories/lists';
import { buildTag } from '../factories/tags';
import { buildCurrentUser } from '../factories/users';

export const FAKE_PASSWORD = 'lantern-orchard-42';

/** The in-memory tables of FakeApi. */
export class FakeApiRecords {
  readonly users = new Map<string, CurrentUser>();
  readonly tags = new Map<string, Tag>();
  readonly lists = new Map<string, TagList>();
  readonly deletedTagIds: string[] = [];
  readonly deletedListIds: string[] = [];
  readonly passwordByUserId = new Map<string, string>();
  readonly userIdByToken = new Map<string, string>();
  readonly emailByMagicToken = new Map<string, string>();

  addUser(overrides: Partial<CurrentUser> = {}, password = FAKE_PASSWORD): CurrentUser {
    const user = buildCurrentUser(overrides);
    this.users.set(user.id, user);
    this.passwordByUserId.set(user.id, password);
    return user;
  }

  createSession(user: CurrentUser): NewSession {
    const token = randomUUID();
    this.userIdByToken.set(token, user.id);
    return { token, user };
  }

  revokeSessions() {
    this.userIdByToken.clear();
  }

  /** Returns the token of the last magic link that was requested for `email`. */
  getMagicToken(email: string): string {
    const entry = [...this.emailByMagicToken].findLast(([, recipient]) => recipient === email);
    if (!entry) {
      throw new Error(`No magic link was requested for ${email}`);
    }
    return entry[0];
  }

  addTag(owner: UserSummary, overrides: Partial<Tag> = {}): Tag {
    const tag = buildTag({ owner: toUserSummary(owner), ...overrides });
    this.tags.set(tag.id, tag);
    return tag;
  }

  addList(owner: UserSummary, overrides: Partial<TagList> = {}): TagList {
    const list = buildTagList({ owner: toUserSummary(owner), ...overrides });
    this.lists.set(list.id, list);
    return list;
  }

  deleteTag(tagId: string) {
    this.tags.delete(tagId);
    this.deletedTagIds.push(tagId);
    for (const list of this.lists.values()) {
      this.setListTagIds(
        list,
        list.tagIds.filter(id => id !== tagId),
      );
    }
  }

  deleteList(listId: string) {
    this.lists.delete(listId);
    this.deletedListIds.push(listId);
  }

  setListTagIds(list: TagList, tagIds: string[]): TagList {
    const updatedList = { ...list, tagIds, tagCount: tagIds.length };
    this.lists.set(list.id, updatedList);
    return updatedList;
  }
}
