import { fireEvent, screen, within } from 'expo-router/testing-library';

import type { BeachNotices } from '@/notices/types';
import { advanceTime } from '@/tests/support/interactions';
import { mockServer, renderApp } from '@/tests/support/renderApp';
import { JONES_BEACH_ID, OAK_STREET_BEACH_ID } from '@/tests/support/replies';

import { createAlert, createNotices, createRisk, createUv, FAILED_CHECK, OK_CHECK } from './replies';

const NOTICES_PATH = /\/notices$/;

async function renderNotices(notices: BeachNotices, beachId = JONES_BEACH_ID) {
  mockServer.onGet(NOTICES_PATH).reply(200, notices);
  await renderApp(`/beaches/${beachId}`);
  return within(await screen.findByTestId('notices'));
}

async function goOfflineForMinutes(minuteCount: number) {
  mockServer.onGet(NOTICES_PATH).networkError();
  await advanceTime(minuteCount * 60_000);
}

describe('alerts', () => {
  test('an alert shows its first lines with the agency and times', async () => {
    const section = await renderNotices(createNotices([createAlert()]));

    expect(await section.findByText(/WHAT...Breaking waves of 9 feet/)).toBeVisible();
    expect(section.getByText(/NWS Upton NY · issued 4:02 AM.* · until 9 PM/)).toBeVisible();
  });

  test('an alert expands to its full text', async () => {
    const section = await renderNotices(createNotices([createAlert()]));

    fireEvent.press(await section.findByText('High Surf Advisory'));

    expect(section.getByText('* WHAT...Breaking waves of 9 feet. Keep off the jetties.')).toBeVisible();
  });

  test('markup in an alert stays text', async () => {
    const section = await renderNotices(createNotices([createAlert({ text: '<a href="x">Tap</a>' })]));

    expect(await section.findByText('“<a href="x">Tap</a>”')).toBeVisible();
  });

  test('five alerts collapse into two cards and a row that names the rest', async () => {
    const section = await renderNotices(createNotices([...'ABCDE'].map((event) => createAlert({ event }))));

    expect(await section.findAllByTestId('alert-card')).toHaveLength(2);
    fireEvent.press(section.getByText('C, D, E'));

    expect(section.getAllByTestId('alert-card')).toHaveLength(5);
  });

  test('no active alerts comes with what is not covered', async () => {
    const section = await renderNotices(createNotices());

    expect(await section.findByText('No active alerts')).toBeVisible();
    expect(section.getByText(/Water quality and beach closures aren’t covered/)).toBeVisible();
  });

  test.each([
    ['failed', FAILED_CHECK, 'Couldn’t check for alerts'],
    ['partial', { ...OK_CHECK, status: 'partial' as const }, 'Couldn’t check all alerts'],
  ])('a %s check is not an all-clear', async (_, alert, expectedTitle) => {
    const section = await renderNotices(createNotices([], { alert }));

    expect(await section.findByText(expectedTitle)).toBeVisible();
    expect(section.queryByText('No active alerts')).toBeNull();
  });

  test('Retry loads the alerts after a failed request', async () => {
    await renderApp(`/beaches/${JONES_BEACH_ID}`);
    const retryButton = await screen.findByRole('button', { name: 'Retry alerts' });
    mockServer.onGet(NOTICES_PATH).reply(200, createNotices([createAlert()]));

    fireEvent.press(retryButton);

    expect(await screen.findByText('High Surf Advisory')).toBeVisible();
  });

  test('offline, an all-clear gives way to the time of the last check', async () => {
    const section = await renderNotices(createNotices());
    await section.findByText('No active alerts');

    await goOfflineForMinutes(16);

    expect(section.queryByText('No active alerts')).toBeNull();
    expect(section.getByText(/Last checked 17 min ago/)).toBeVisible();
  });

  test('an alert stays when the server later has no answer', async () => {
    const section = await renderNotices(createNotices([createAlert()]));
    await section.findByText('High Surf Advisory');
    mockServer.onGet(NOTICES_PATH).reply(200, createNotices([], { alert: FAILED_CHECK }));

    await advanceTime(3 * 60_000);

    expect(section.getByText('High Surf Advisory')).toBeVisible();
    expect(section.getByText('Couldn’t check for newer alerts')).toBeVisible();
  });

  test('offline, an alert disappears when it ends', async () => {
    const section = await renderNotices(createNotices([createAlert({ expires: '2027-07-17T13:45:00Z' })]));
    await section.findByText('High Surf Advisory');

    await goOfflineForMinutes(5);

    expect(section.queryByText('High Surf Advisory')).toBeNull();
  });
});

describe('rip current risk and UV', () => {
  test('today’s values are shown', async () => {
    const section = await renderNotices(createNotices([createRisk(), createUv()]));

    expect(await section.findByText('“High”')).toBeVisible();
    expect(section.getByText('8 · Very High')).toBeVisible();
  });

  test('tomorrow’s risk is not presented as the current one', async () => {
    const tomorrow = createRisk({ starts: '2027-07-18T04:00:00Z', expires: '2027-07-19T04:00:00Z' });
    const section = await renderNotices(createNotices([tomorrow]));

    expect(await section.findByText('Not known now')).toBeVisible();
    expect(section.getByText('Tomorrow: “High”')).toBeVisible();
  });

  test('a risk whose check failed is marked', async () => {
    const section = await renderNotices(createNotices([createRisk()], { ripCurrent: FAILED_CHECK }));

    expect(await section.findByText('May be out of date')).toBeVisible();
  });

  test('none issued differs from could not check', async () => {
    const section = await renderNotices(createNotices([], { uv: FAILED_CHECK }));

    expect(await section.findByText('None issued')).toBeVisible();
    expect(section.getByText('Couldn’t check')).toBeVisible();
  });

  test('a Great Lakes beach has a swim risk', async () => {
    const section = await renderNotices(createNotices(), OAK_STREET_BEACH_ID);

    expect(section.getByText('Swim risk')).toBeVisible();
  });

  test('offline, a risk that has ended does not turn into none issued', async () => {
    const section = await renderNotices(
      createNotices([createRisk({ expires: '2027-07-17T13:45:00Z' }), createUv()]),
    );
    await section.findByText('“High”');

    await goOfflineForMinutes(5);

    expect(section.getByText('Couldn’t check')).toBeVisible();
  });

  test('yesterday’s UV index is not shown as today’s', async () => {
    const section = await renderNotices(createNotices([createUv({ expires: '2027-07-17T04:00:00Z' })]));

    expect(await section.findByText('Couldn’t check')).toBeVisible();
    expect(section.queryByText('8 · Very High')).toBeNull();
  });

  test('the risk opens a sheet with sub-areas and the agency’s definitions', async () => {
    const subAreas = [{ name: 'East of the inlet', wording: 'Low', level: 'low' as const }];
    const section = await renderNotices(createNotices([createRisk({ subAreas })]));

    fireEvent.press(await section.findByText('Varies by area'));

    expect(await screen.findByText('East of the inlet')).toBeVisible();
    expect(screen.getByText('* High Risk - Currents are likely.')).toBeVisible();
  });
});
