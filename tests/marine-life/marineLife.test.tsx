import { fireEvent, screen } from 'expo-router/testing-library';

import type { MarineLife, MarineSighting } from '@/marine-life/sightings';
import { mockServer, renderApp } from '@/tests/support/renderApp';
import { JONES_BEACH_ID } from '@/tests/support/replies';
import { openWebPage } from '@/ui/openWebPage';

jest.mock('@/ui/openWebPage');

const BEACH_URL = `/beaches/${JONES_BEACH_ID}`;
const SCREEN_URL = `${BEACH_URL}/marine-life`;

const SEAL: MarineSighting = {
  taxonId: 1,
  commonName: 'harbor seal',
  scientificName: 'Phoca vitulina',
  group: 'seal',
  count: 12,
  photoUrl: 'https://photos.test/seal.jpg',
  attribution: '(c) Ana',
  licence: 'CC BY',
  sourceUrl: 'https://www.inaturalist.org/taxa/1',
};

function serveMarineLife(overrides: Partial<MarineLife> = {}) {
  mockServer.onGet(SCREEN_URL).reply(200, {
    year: 2027,
    month: 7,
    radiusMi: 6,
    thisMonth: [SEAL],
    pastYears: [],
    source: 'iNaturalist',
    fetchedAt: '2027-07-17T11:41:00Z',
    ...overrides,
  } satisfies MarineLife);
}

async function renderMarineLife(overrides: Partial<MarineLife> = {}, url = SCREEN_URL) {
  serveMarineLife(overrides);
  await renderApp(url);
}

test('a species shows its names, count, photo, photographer and licence', async () => {
  await renderMarineLife();

  expect(await screen.findByText('Harbor seal')).toBeVisible();
  expect(screen.getByText('Phoca vitulina')).toBeVisible();
  expect(screen.getByText('12 reports')).toBeVisible();
  expect(screen.getByTestId('species-photo', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByText('Photo: (c) Ana · CC BY')).toBeVisible();
});

test('a species without a licensed photo requests no image', async () => {
  await renderMarineLife({ thisMonth: [{ ...SEAL, photoUrl: null, attribution: null, licence: null }] });

  expect(await screen.findByText('No openly licensed photo')).toBeVisible();
  expect(screen.queryByTestId('species-photo', { includeHiddenElements: true })).toBeNull();
});

test('a species without a common name is titled by its scientific name', async () => {
  await renderMarineLife({ thisMonth: [{ ...SEAL, commonName: null }] });

  expect(await screen.findAllByText('Phoca vitulina')).toHaveLength(1);
});

test('a species opens its page at the source', async () => {
  await renderMarineLife();

  fireEvent.press(await screen.findByText('Harbor seal'));

  expect(openWebPage).toHaveBeenCalledWith('https://www.inaturalist.org/taxa/1');
});

test('past years have their own title', async () => {
  await renderMarineLife({ thisMonth: [], pastYears: [SEAL] });

  expect(await screen.findByText('No reports this month')).toBeVisible();
  expect(screen.getByText('July in past years')).toBeVisible();
});

test('a reply from an earlier month is not called this month', async () => {
  await renderMarineLife({ month: 6 });

  expect(await screen.findByText('Reported in June 2027')).toBeVisible();
});

test('a failure of past years keeps this month and offers Retry', async () => {
  await renderMarineLife({ pastYears: null });

  expect(await screen.findByRole('button', { name: 'Retry past years' })).toBeVisible();
  expect(screen.getByText('Harbor seal')).toBeVisible();
});

test('Retry loads the list after a failed request', async () => {
  await renderApp(SCREEN_URL);
  await screen.findByText('Couldn’t load the species list');
  serveMarineLife();

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Harbor seal')).toBeVisible();
});

test('the card on Beach leads to the list', async () => {
  await renderMarineLife({}, BEACH_URL);

  fireEvent.press(await screen.findByRole('button', { name: 'See all marine life' }));

  expect(await screen.findByText('Phoca vitulina')).toBeVisible();
});
