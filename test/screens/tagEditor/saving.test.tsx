import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../fakes/createFakeServices';
import { CHICAGO_CENTER } from '../../fakes/places';
import { pressControl } from '../../support/pressControl';
import { flushPromises } from '../../support/renderApp';
import {
  fillField,
  listServerTags,
  openExistingTagEditor,
  openNewTagEditor,
} from './editorHelpers';

test('Save creates a tag from the fields', async () => {
  const { services } = await openNewTagEditor();
  await fillField('Title', 'Maison Aubert');
  await pressControl('Want to go', 'radio');
  await pressControl('4 stars', 'radio');
  await pressControl('Restaurant', 'checkbox');
  await pressControl('Bakery', 'checkbox');
  await fillField('Labels', 'Breakfast,');
  await fillField('Note', 'Go before 9.');
  await pressControl('Visibility, Private');
  await pressControl('Friends', 'radio');

  await pressControl('Save');

  expect(listServerTags(services)).toMatchObject([
    {
      ...CHICAGO_CENTER,
      title: 'Maison Aubert',
      visitStatus: 'planned',
      rating: 4,
      category: 'restaurant',
      subcategory: 'bakery',
      labels: ['breakfast'],
      note: 'Go before 9.',
      visibility: 'friends',
    },
  ]);
});

test('Save includes a label that was typed but not added', async () => {
  const { services } = await openExistingTagEditor();
  await fillField('Labels', 'sunset');

  await pressControl('Save');

  expect(listServerTags(services)).toMatchObject([{ labels: ['sunset'] }]);
});

test('an overlong label stays in the input with its error', async () => {
  await openNewTagEditor();
  const labelText = `${'a'.repeat(25)},`;

  await fillField('Labels', labelText);

  expect(screen.getByText('Labels must be 24 characters or fewer')).toBeOnTheScreen();
  expect(screen.getByLabelText('Labels')).toHaveDisplayValue(labelText);
});

test('Save adds the tag to the chosen lists', async () => {
  const services = createFakeServices();
  const user = services.api.addUser();
  const list = services.api.addList(user, { name: 'Paris in spring' });
  await openNewTagEditor(services, user);
  await fillField('Title', 'Maison Aubert');
  await pressControl('Add to lists');
  await pressControl(/Paris in spring/, 'checkbox');
  await pressControl('Done');

  await pressControl('Save');

  expect(services.api.lists.get(list.id)?.tagIds).toEqual([listServerTags(services)[0].id]);
});

test('an edit sends only the changed field', async () => {
  const { services } = await openExistingTagEditor({ labels: ['river'], rating: 3 });
  await fillField('Note', 'Best at dusk.');

  await pressControl('Save');

  expect(services.api.getRequests('PATCH /tags/:id').map(({ body }) => body)).toEqual([
    { note: 'Best at dusk.', updatedAt: expect.any(String) },
  ]);
});

test('pressing the current star clears the rating', async () => {
  const { services } = await openExistingTagEditor({ rating: 3 });

  await pressControl('3 stars', 'radio');
  await pressControl('Save');

  expect(listServerTags(services)).toMatchObject([{ rating: null }]);
});

test('changing the category clears the subcategory', async () => {
  const { services } = await openExistingTagEditor({ category: 'restaurant', subcategory: 'cafe' });

  await pressControl('Historical Sites', 'checkbox');
  await pressControl('Save');

  expect(listServerTags(services)).toMatchObject([{ category: 'historical', subcategory: null }]);
});

describe('after a failed storage write', () => {
  async function failSaving() {
    const { services } = await openNewTagEditor();
    await fillField('Title', 'Maison Aubert');
    services.keyValueStorage.writeError = new Error('The disk is full');
    await pressControl('Save');
    return services;
  }

  test('the editor stays open with an error', async () => {
    await failSaving();

    expect(screen.getByText("Couldn't save this tag")).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Maison Aubert');
  });

  test('a second Save creates the tag', async () => {
    const services = await failSaving();
    services.keyValueStorage.writeError = null;

    await pressControl('Save');

    expect(listServerTags(services)).toMatchObject([{ title: 'Maison Aubert' }]);
  });
});

test('edits of a tag that another device deleted can be saved as a new tag', async () => {
  const { services, tag } = await openExistingTagEditor();
  await fillField('Note', 'Best at dusk.');
  services.api.deleteTag(tag.id);
  act(() => services.appLifecycle.setInForeground(false));
  act(() => services.appLifecycle.setInForeground(true));
  await flushPromises();
  await pressControl('Save');
  await screen.findByText('This tag was deleted on another device');

  await pressControl('Save');

  expect(listServerTags(services)).toMatchObject([{ title: tag.title, note: 'Best at dusk.' }]);
});

test('Delete tag closes both the editor and the detail screen', async () => {
  await openExistingTagEditor();

  await pressControl('Delete tag');
  await pressControl('Delete');

  expect(screen.getByText('Your places will show up here')).toBeOnTheScreen();
});
