import { randomUUID } from 'node:crypto';
import type { CurrentUser, UserSummary } from '../../src/api/generated';

export function buildUserSummary(overrides: Partial<UserSummary> = {}): UserSummary {
  return {
    id: randomUUID(),
    handle: 'giulia',
    displayName: 'Giulia Conti',
    avatarUrl: null,
    ...overrides,
  };
}

export function buildCurrentUser(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return {
    ...buildUserSummary({ handle: 'alex', displayName: 'Alex Rivera' }),
    email: `${overrides.handle ?? 'alex'}@example.com`,
    theme: 'light',
    defaultVisibility: 'private',
    hasPassword: true,
    createdAt: '2025-01-01T12:00:00Z',
    ...overrides,
  };
}
