import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { REFRESH_INTERVAL_MS } from '@/api/queryClient';
import { updateLimits, updateUnits } from '@/preferences/actions';
import { userDataState } from '@/preferences/store';
import { createAlert, createNotices, createRisk } from '@/tests/notices/replies';
import { mockServer } from '@/tests/support/renderApp';
import { createForecast, createProvenance, JONES_BEACH_ID } from '@/tests/support/replies';

import { createForecastWithFitHours, renderPlanning } from './renderPlanning';

/** A screen reader sees the chart and each slider as one control, so their parts count as hidden. */
const HIDDEN = { includeHiddenElements: true };

const getNextWindow = () => within(screen.getByTestId('next-window'));

async function press(role: string, name: string) {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

async function stepControl(label: string, actionName: 'increment' | 'decrement') {
  await act(async () =>
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

async function fireWindSlider(eventName: 'valueChange' | 'slidingComplete', index: number) {
  const nativeEventName =
    eventName === 'valueChange' ? 'onRNCSliderValueChange' : 'onRNCSliderSlidingComplete';
  await act(async () =>
    screen.getByTestId('maxWindMph-slider', HIDDEN).props[nativeEventName]({ nativeEvent: { value: index } }),
  );
}

describe('the next window', () => {
  test('leads the screen', async () => {
    await renderPlanning('plan', { forecast: createForecastWithFitHours(14, 15, 16) });

    expect(getNextWindow().getByText('Today 2–5 PM')).toBeOnTheScreen();
  });

  test('carries overlapping alerts, risks and thunderstorms', async () => {
    const forecast = createForecast((index) => ({ thunder: index === 11 }));
    await renderPlanning('plan', { forecast, notices: createNotices([createAlert(), createRisk()]) });

    expect(await getNextWindow().findByText('High Surf Advisory')).toBeOnTheScreen();
    expect(getNextWindow().getByText('High rip current risk')).toBeOnTheScreen();
    expect(getNextWindow().getByText('Thunderstorms forecast')).toBeOnTheScreen();
  });

  test('says when notices could not be checked', async () => {
    await renderPlanning('plan', { notices: null });

    expect(await getNextWindow().findByText('Couldn’t check official notices')).toBeOnTheScreen();
  });

  test('is shared with its date, warnings and a link', async () => {
    const forecast = createForecastWithFitHours(14, 15);
    const { services } = await renderPlanning('plan', { forecast, notices: createNotices([createAlert()]) });

    await press('button', 'Share next window');

    expect(jest.mocked(services.dialogs.shareText).mock.lastCall?.[0].split('\n')).toEqual(
      expect.arrayContaining([
        'Sat, Jul 17, 2–4 PM EDT fits my limits.',
        'High Surf Advisory.',
        expect.stringContaining('beaches/ny556753/plan'),
      ]),
    );
  });

  test('is ruled out only for the hours that are known', async () => {
    await renderPlanning('plan', {
      forecast: createForecast((index) => ({ waveHeightFt: index < 19 ? 5 : null })),
    });

    expect(getNextWindow().getByText('None in 10 h')).toBeOnTheScreen();
  });

  test('gives way to the most restrictive limit when there is none', async () => {
    await renderPlanning('plan', { forecast: createForecastWithFitHours() });

    expect(screen.getByText('Your wave limit rules out all 48 hours.')).toBeOnTheScreen();
  });
});

describe('the chart', () => {
  test('can be stepped by a screen reader', async () => {
    await renderPlanning('plan', { forecast: createForecastWithFitHours(9) });

    await stepControl('Next 48 hours', 'increment');

    expect(screen.getByLabelText('Next 48 hours')).toHaveAccessibilityValue({
      text: '10 AM doesn’t fit. Waves are over your limit. Waves 3.1 ft, Onshore wind 8 mph, Gusts 13 mph.',
    });
  });

  test('shows a metric height that is visibly over its limit', async () => {
    await renderPlanning('plan', { forecast: createForecastWithFitHours() });

    await act(async () => updateUnits({ lengthUnit: 'meters' }));

    expect(screen.getByText('0.94 m')).toBeOnTheScreen();
    expect(screen.getAllByText('0.91 m', HIDDEN)).toHaveLength(2);
  });
});

describe('the limits', () => {
  test('a drag updates the strip without storing the limit', async () => {
    await renderPlanning('plan');

    await fireWindSlider('valueChange', 7);

    expect(screen.getByText('0 h fit', HIDDEN)).toBeOnTheScreen();
    expect(userDataState.limits.maxWindMph).toBe(12);
  });

  test('the end of a drag stores the limit', async () => {
    await renderPlanning('plan');

    await fireWindSlider('slidingComplete', 7);

    expect(userDataState.limits.maxWindMph).toBe(7);
  });

  test('a screen reader steps a limit by one stop', async () => {
    await renderPlanning('plan');

    await stepControl('Max wave height', 'decrement');

    expect(userDataState.limits.maxWaveFt).toBe(2.5);
  });

  test('avoiding onshore wind excludes onshore hours', async () => {
    await renderPlanning('plan');

    await act(async () => fireEvent(screen.getByLabelText('Avoid onshore wind'), 'valueChange', true));

    expect(screen.getByText('The wind is onshore, which you avoid.')).toBeOnTheScreen();
  });

  test('the Paddle preset avoids offshore wind', async () => {
    await renderPlanning('plan');

    await press('radio', 'Paddle');

    expect(userDataState.limits).toEqual({
      maxWaveFt: 2,
      maxWindMph: 10,
      maxGustMph: 15,
      avoidOnshore: false,
      avoidOffshore: true,
    });
  });

  test('Custom restores the user’s own limits after two presets', async () => {
    await renderPlanning('plan');
    await act(async () => updateLimits({ maxWaveFt: 5, avoidOnshore: true }));
    await press('radio', 'Snorkel');
    await press('radio', 'Paddle');

    await press('radio', 'Custom');

    expect(userDataState.limits).toMatchObject({ maxWaveFt: 5, maxWindMph: 12, avoidOnshore: true });
  });
});

describe('the forecast’s state', () => {
  test('a model run older than a day is called stale', async () => {
    await renderPlanning('plan', { now: Date.parse('2027-07-18T11:00:00Z') });

    expect(screen.getByText('Stale forecast')).toBeOnTheScreen();
  });

  test('a failed series offers a retry and leaves the window not known', async () => {
    const forecast = createForecast(() => ({ waveHeightFt: null }));
    forecast.series.waveHeight = createProvenance({ status: 'failed', observedAt: null });
    await renderPlanning('plan', { forecast });

    expect(screen.getByRole('button', { name: 'Retry waves' })).toBeOnTheScreen();
    expect(getNextWindow().getByText('Not known')).toBeOnTheScreen();
  });

  test('a refresh in which the waves fail keeps the loaded ones', async () => {
    await renderPlanning('plan', { forecast: createForecastWithFitHours(14, 15) });
    const failedForecast = createForecast(() => ({ waveHeightFt: null }));
    failedForecast.series.waveHeight = createProvenance({ status: 'failed', observedAt: null });
    const replyWithFailure = jest.fn(() => [200, failedForecast]);
    mockServer.onGet(`/beaches/${JONES_BEACH_ID}/forecast`).reply(replyWithFailure);

    await act(() => jest.advanceTimersByTimeAsync(REFRESH_INTERVAL_MS + 1000));

    expect(replyWithFailure).toHaveBeenCalled();
    expect(getNextWindow().getByText('Today 2–4 PM')).toBeOnTheScreen();
  });

  test('series from different sources have a source line each', async () => {
    const forecast = createForecast();
    forecast.series.waveHeight = createProvenance({ source: 'National Weather Service' });
    await renderPlanning('plan', { forecast });

    expect(screen.getByText('Waves: Modeled · National Weather Service · 3 h ago')).toBeOnTheScreen();
    expect(screen.getByText('Wind and gusts: Modeled · Open-Meteo · 3 h ago')).toBeOnTheScreen();
  });
});
