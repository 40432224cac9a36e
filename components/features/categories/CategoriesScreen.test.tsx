import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BUILT_IN_CATEGORY_IDS } from '@/constants/builtInCategories';
import { getMemory } from '@/services/database/memoryQueries';
import { categoryTable } from '@/services/database/tables';
import { buildCategory, buildMemory } from '@/test/factories';
import { openEditor, pressButton } from '@/test/support/editorActions';
import { renderApplication } from '@/test/support/renderApplication';

const TRAVEL = buildCategory({ name: 'Travel' });

async function renderCategories(options = {}) {
  const result = await renderApplication({ path: 'settings', categories: [TRAVEL], ...options });
  await pressButton('Categories');
  return result;
}

async function createCategory(name: string) {
  await pressButton('New category');
  await fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await pressButton('Create category');
}

test('a built-in category can be turned off', async () => {
  const { services } = await renderCategories();

  await fireEvent.press(await screen.findByRole('switch', { name: 'Sports' }));

  expect(await screen.findByRole('switch', { name: 'Sports', checked: false })).toBeVisible();
  expect(await categoryTable.getById(services.database, BUILT_IN_CATEGORY_IDS.sports)).toMatchObject({
    enabled: false,
    isDirty: true,
  });
});

test('a new category appears in the list', async () => {
  await renderCategories();

  await createCategory(' Family ');

  expect(await screen.findByRole('button', { name: 'Delete Family' })).toBeVisible();
});

test.each([
  ['', 'Give the category a name.'],
  ['a'.repeat(31), 'Use 30 characters or fewer.'],
  ['TRAVEL', 'You already have a category with this name.'],
  ['science', 'You already have a category with this name.'],
])('the name %j is refused', async (name, expectedMessage) => {
  const { services } = await renderCategories();

  await createCategory(name);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await categoryTable.select(services.database, 'WHERE builtIn = 0')).toHaveLength(1);
});

test('a failed save keeps the name and shows the cause', async () => {
  const { services } = await renderCategories();
  jest.spyOn(services.database, 'runTransaction').mockRejectedValue(new Error('database or disk is full'));

  await createCategory('Family');

  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Family');
});

test('a category can be renamed and recoloured', async () => {
  const { services } = await renderCategories();

  await pressButton(/^Travel$/);
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Trips');
  await fireEvent.press(screen.getByRole('radio', { name: 'Teal' }));
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Delete Trips' });
  expect(await categoryTable.getById(services.database, TRAVEL.id)).toMatchObject({ colour: '#2F918A' });
});

test('deleting says how many live memories become uncategorised', async () => {
  const memories = [null, null, 1].map((deletedAt) => buildMemory({ categoryId: TRAVEL.id, deletedAt }));
  await renderCategories({ memories });

  await pressButton('Delete Travel');

  expect(await screen.findByText(/^2 memories become uncategorised/)).toBeOnTheScreen();
});

test('the memories of a deleted category stay, without a category', async () => {
  const memory = buildMemory({ categoryId: TRAVEL.id });
  const { services } = await renderCategories({ memories: [memory] });
  await pressButton('Delete Travel');
  await screen.findByText(/^1 memory becomes/);

  await pressButton('Delete category');

  await waitFor(() => expect(screen.queryByText('Travel')).toBeNull());
  expect(await getMemory(services.database, memory.id)).toMatchObject({ category: null, deletedAt: null });
});

test('a category created from the Editor is selected there', async () => {
  await renderApplication();
  await openEditor();
  await pressButton(/^Category/);

  await createCategory('Family');

  expect(await screen.findByRole('button', { name: /^Category.*Family/ })).toBeOnTheScreen();
});
