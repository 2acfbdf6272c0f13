import { fireEvent, screen, within } from 'expo-router/testing-library';

import { getAllBeaches } from '@/catalog/beaches';
import { getSavedBeachIds } from '@/preferences/store';
import { serveSummaries } from '@/tests/summaries/replies';
import { mockServer } from '@/tests/support/renderApp';
import { JONES_BEACH_ID, OAK_STREET_BEACH_ID, WAIKIKI_BEACH_ID } from '@/tests/support/replies';

import { advanceTime, getRow, renderWithSaved } from './support';

const BEACH_IDS = [JONES_BEACH_ID, OAK_STREET_BEACH_ID, WAIKIKI_BEACH_ID];
const FULL_LIST = getAllBeaches()
  .slice(0, 100)
  .map(({ id }) => id);

function performAction(beachId: string, actionName: string) {
  fireEvent(getRow(beachId).getByRole('button'), 'accessibilityAction', { nativeEvent: { actionName } });
}

beforeEach(() => serveSummaries());

test('the empty state leads to Search', async () => {
  const { getPathname } = await renderWithSaved([]);

  fireEvent.press(screen.getByRole('button', { name: 'Search' }));
  await advanceTime(0);

  expect(getPathname()).toBe('/search');
});

test('Near me in the empty state takes one position fix', async () => {
  const { services } = await renderWithSaved([]);

  fireEvent.press(within(screen.getByTestId('saved-empty')).getByRole('button', { name: 'Near me' }));
  await advanceTime(100);

  expect(services.location.getPosition).toHaveBeenCalledTimes(1);
});

test('a row opens its beach', async () => {
  const { getPathname } = await renderWithSaved(BEACH_IDS);

  fireEvent.press(getRow(OAK_STREET_BEACH_ID).getByRole('button'));
  await advanceTime(0);

  expect(getPathname()).toBe(`/beaches/${OAK_STREET_BEACH_ID}`);
});

test.each([
  ['moveUp', OAK_STREET_BEACH_ID, [OAK_STREET_BEACH_ID, JONES_BEACH_ID, WAIKIKI_BEACH_ID]],
  ['moveDown', OAK_STREET_BEACH_ID, [JONES_BEACH_ID, WAIKIKI_BEACH_ID, OAK_STREET_BEACH_ID]],
  ['moveUp', JONES_BEACH_ID, BEACH_IDS],
  ['moveDown', WAIKIKI_BEACH_ID, BEACH_IDS],
  ['remove', OAK_STREET_BEACH_ID, [JONES_BEACH_ID, WAIKIKI_BEACH_ID]],
])('the screen-reader action %s on %s gives %j', async (actionName, beachId, expectedIds) => {
  await renderWithSaved(BEACH_IDS);

  performAction(beachId, actionName);
  await advanceTime(0);

  expect(getSavedBeachIds()).toEqual(expectedIds);
});

test('Undo returns a removed beach to its position', async () => {
  await renderWithSaved(BEACH_IDS, '/edit-saved');
  fireEvent.press(screen.getByRole('button', { name: 'Remove Oak Street Beach' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));
  await advanceTime(0);

  expect(getSavedBeachIds()).toEqual(BEACH_IDS);
});

test('an id that the catalog lacks keeps a row', async () => {
  await renderWithSaved(['zz000000', JONES_BEACH_ID]);

  expect(screen.getByText('Unlisted beach')).toBeOnTheScreen();
  expect(getSavedBeachIds()).toContain('zz000000');
});

describe('with 100 saved beaches', () => {
  test('the summaries load in two requests', async () => {
    await renderWithSaved(FULL_LIST);

    const requests = mockServer.history.get.filter(({ url }) => url === '/beach-summaries');

    expect(requests.map(({ params }) => params.beachIds.length)).toEqual([50, 50]);
  });

  test('more rows mount only as the end of the list nears', async () => {
    await renderWithSaved(FULL_LIST);
    expect(screen.getAllByTestId(/^saved-beach-/)).toHaveLength(8);

    fireEvent.scroll(screen.getByTestId('saved-list'), {
      nativeEvent: {
        contentOffset: { y: 600 },
        contentSize: { height: 1800 },
        layoutMeasurement: { height: 700 },
      },
    });
    await advanceTime(100);

    expect(screen.getAllByTestId(/^saved-beach-/)).toHaveLength(16);
  });
});
