import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { createAlert, createNotices, createRisk } from '@/tests/notices/replies';
import { createForecastWithFitHours, renderPlanning } from '@/tests/planner/renderPlanning';
import { mockServer } from '@/tests/support/renderApp';
import {
  createForecast,
  createTides,
  createTidesWithoutStation,
  JONES_BEACH_ID,
} from '@/tests/support/replies';

const getDay = (date: string) => within(screen.getByTestId(`day-${date}`));

async function press(role: string, name: string | RegExp) {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

describe('7 days', () => {
  test('a day shows its ranges and water temperature', async () => {
    await renderPlanning('forecast', {
      forecast: createForecast((index) => (index === 30 ? { waveHeightFt: 3.2, windMph: 4 } : {})),
    });

    expect(screen.getByLabelText('Tomorrow. Waves 2.0–3.2 ft, wind 4–8 mph, water 72°F')).toBeOnTheScreen();
  });

  test('a day shows its tides with heights', async () => {
    await renderPlanning('forecast');

    expect(await getDay('2027-07-17').findByLabelText('Low tide, 0.2 ft at 6:45 AM')).toBeOnTheScreen();
  });

  test('a risk shows only on the day for which it was issued', async () => {
    await renderPlanning('forecast', { notices: createNotices([createRisk()]) });

    expect(await getDay('2027-07-17').findByText('High rip current risk')).toBeOnTheScreen();
    expect(screen.getAllByText('High rip current risk')).toHaveLength(1);
  });

  test('an alert shows only on the days that it overlaps', async () => {
    await renderPlanning('forecast', { notices: createNotices([createAlert()]) });

    expect(await getDay('2027-07-17').findByText('High Surf Advisory')).toBeOnTheScreen();
    expect(screen.getAllByText('High Surf Advisory')).toHaveLength(1);
  });

  test('a failed check of the risk is stated', async () => {
    await renderPlanning('forecast', { notices: null });

    expect(await screen.findByText('Couldn’t check the rip current risk')).toBeOnTheScreen();
  });

  test('today expands to its remaining hours', async () => {
    await renderPlanning('forecast');

    await press('button', /^Today/);

    expect(screen.getAllByTestId('hour-row')).toHaveLength(15);
  });

  test('an hour reads as one element to a screen reader', async () => {
    await renderPlanning('forecast', { forecast: createForecast(() => ({ thunder: true })) });

    await press('button', /^Today/);

    expect(
      screen.getByLabelText(
        '9 AM. Waves 2.0 ft, 8 s. Wind 8 mph SSW, gusts 13 mph. Air 79°F, 10% rain. Thunderstorms forecast',
      ),
    ).toBeOnTheScreen();
  });

  test('precipitation in freezing air is not called rain', async () => {
    await renderPlanning('forecast', { forecast: createForecast(() => ({ airTempF: 20 })) });

    await press('button', /^Today/);

    expect(screen.getByLabelText(/^9 AM.*Air 20°F, 10% precip/)).toBeOnTheScreen();
  });

  test('a retry that fails again keeps the day marked as missing', async () => {
    await renderPlanning('forecast', { tides: createTides(['2027-07-20']) });
    mockServer.onGet(`/beaches/${JONES_BEACH_ID}/tides`).reply(503);

    await press('button', 'Retry');

    expect(await screen.findByText('Still couldn’t load that day’s tides.')).toBeOnTheScreen();
    expect(getDay('2027-07-20').getByText(/Tides missing for this day/)).toBeOnTheScreen();
  });

  test('a failed tide request leaves the forecast on screen', async () => {
    await renderPlanning('forecast', { tides: null });

    expect(await screen.findByRole('button', { name: 'Retry the tides' })).toBeOnTheScreen();
    expect(screen.getAllByTestId(/^day-/)).toHaveLength(7);
  });

  test('an ocean beach without a station says so', async () => {
    await renderPlanning('forecast', { tides: createTidesWithoutStation(JONES_BEACH_ID) });

    expect(await screen.findByText('No tide station close enough')).toBeOnTheScreen();
  });

  test('a day past the end of a stored forecast is not known', async () => {
    await renderPlanning('forecast', { now: Date.parse('2027-07-18T12:00-04:00') });

    expect(
      screen.getByLabelText('Saturday. Waves Not known, wind Not known, water Not known'),
    ).toBeOnTheScreen();
  });
});

describe('Your week', () => {
  test('lists two-hour stretches with their conditions and tide', async () => {
    await renderPlanning('week', { forecast: createForecastWithFitHours(10, 11, 12, 13, 14) });

    const rows = screen.getAllByTestId('window-row');
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(/10 AM–12 PM.*2\.0 ft · 8 mph · rising/);
    expect(rows[1]).toHaveTextContent(/12–2 PM.*high tide/);
  });

  test('shows stretches after dark only on request', async () => {
    await renderPlanning('week', { forecast: createForecastWithFitHours(10, 11, 21, 22) });
    expect(screen.queryByText('9–11 PM')).not.toBeOnTheScreen();

    await press('button', '1 more after dark');

    expect(screen.getByText('9–11 PM')).toBeOnTheScreen();
  });

  test('marks only the days whose stretches an alert overlaps', async () => {
    await renderPlanning('week', {
      forecast: createForecastWithFitHours(10, 11, 34, 35),
      notices: createNotices([createAlert()]),
    });

    const [todayList, tomorrowList] = screen.getAllByTestId('window-list');
    expect(todayList).toHaveTextContent(/High Surf Advisory/);
    expect(tomorrowList).not.toHaveTextContent(/High Surf Advisory/);
  });

  test('states a warning once for a day if it holds for all its stretches', async () => {
    await renderPlanning('week', { forecast: createForecastWithFitHours(10, 11, 12, 13), notices: null });

    expect(await screen.findAllByText('Couldn’t check official notices')).toHaveLength(1);
  });

  test('puts a warning on its own stretch if it does not hold for the others', async () => {
    const forecast = createForecast((index) => ({ thunder: index === 11 }));
    await renderPlanning('week', { forecast });

    const [firstRow, secondRow] = screen.getAllByTestId('window-row');
    expect(firstRow).not.toHaveTextContent(/Thunderstorms forecast/);
    expect(secondRow).toHaveTextContent(/Thunderstorms forecast/);
  });

  test('says why a day has no stretch in daylight', async () => {
    await renderPlanning('week', { forecast: createForecast((index) => ({ windMph: index < 24 ? 20 : 8 })) });

    expect(screen.getByText('Your wind limit rules out all 11 daylight hours.')).toBeOnTheScreen();
  });

  test('shares a tapped stretch with a link to Your week', async () => {
    const { services } = await renderPlanning('week', { forecast: createForecastWithFitHours(10, 11) });

    await press('button', /^10 AM–12 PM/);

    expect(services.dialogs.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/beaches\/ny556753\/week$/),
    );
  });

  test('describes each row of the grid to a screen reader', async () => {
    await renderPlanning('week', { forecast: createForecastWithFitHours(34, 35, 36) });

    expect(screen.getByLabelText('Tomorrow: 3 of 24 hours fit, 10 AM–1 PM')).toBeOnTheScreen();
  });

  test('names the limit that excludes the most hours when nothing fits', async () => {
    await renderPlanning('week', { forecast: createForecast(() => ({ gustMph: 25 })) });

    expect(screen.getByText('Your gust limit rules out all 159 hours.')).toBeOnTheScreen();
  });
});
