import { screen } from '@testing-library/react-native';
import type { Tag, TagList } from '../../../src/api/generated';
import { createFakeServices } from '../../fakes/createFakeServices';
import { pressControl } from '../../support/pressControl';
import { renderApp } from '../../support/renderApp';

interface OwnListOptions {
  list?: Partial<TagList>;
  ownTags?: Partial<Tag>[];
  /** Another user's tags, which follow `ownTags` in the list. */
  savedTags?: Partial<Tag>[];
  unlistedTags?: Partial<Tag>[];
}

export async function openOwnList({
  list,
  ownTags = [],
  savedTags = [],
  unlistedTags = [],
}: OwnListOptions = {}) {
  const services = createFakeServices();
  const { api } = services;
  const [user, otherUser] = [api.addUser(), api.addUser({ handle: 'tom' })];
  const tags = [
    ...ownTags.map(tag => api.addTag(user, tag)),
    ...savedTags.map(tag => api.addTag(otherUser, tag)),
  ];
  unlistedTags.forEach(tag => api.addTag(user, tag));
  const { id: listId } = api.addList(user, {
    name: 'Rome',
    tagIds: tags.map(tag => tag.id),
    ...list,
  });

  await renderApp({ services, user });
  await pressControl('Lists', 'tab');
  await pressControl('Rome');
  return { services, user, listId };
}

export function listRowLabels() {
  return screen
    .queryAllByRole('button', { name: /^\d+\. / })
    .map(row => row.props.accessibilityLabel);
}
