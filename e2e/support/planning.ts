import { expect, type Page } from '@playwright/test';

import { JONES_BEACH_ID } from './beaches';
import type { DevServer } from './devServer';
import { getAllBeaches } from '../../src/catalog/beaches';

export const LONGEST_NAME_BEACH_ID = getAllBeaches().reduce((longest, beach) =>
  beach.name.length > longest.name.length ? beach : longest,
).id;

export const CALM_HOURS = { waveHeightFt: 2, windMph: 6, gustMph: 10, thunder: false };

/** Sets forecast values at Jones Beach. An entry without `start` and `end` covers every hour; later entries win. */
export async function overrideForecast(server: DevServer, overrides: object[]) {
  await server.api.put(`/dev/providers/beaches/${JONES_BEACH_ID}/forecast`, { data: overrides });
}

/** Fails the wave model and its backup. */
export async function failWaveProviders(server: DevServer) {
  for (const name of ['open-meteo-marine', 'nws-gridpoints']) {
    await server.api.put(`/dev/providers/faults/${name}`, { data: { mode: '500' } });
  }
}

/** Opens a beach's Plan or Forecast by its link, and waits until it has loaded. */
export async function openPlanningScreen(page: Page, screen: 'plan' | 'forecast', beachId = JONES_BEACH_ID) {
  await page.goto(`/beaches/${beachId}/${screen}`);
  await expect(page.getByText('Offshore waves — not breaking surf').filter({ visible: true })).toBeVisible();
  await expect(page.getByTestId('skeleton').filter({ visible: true })).toHaveCount(0);
  await expect(page.getByText('Checking official notices…')).toHaveCount(0);
}

/** Presses a limit's slider and moves it to `valueText`. The pointer stays down. */
export async function dragLimitTo(page: Page, label: string, valueText: string) {
  const slider = page.getByRole('slider', { name: label });
  await slider.scrollIntoViewIfNeeded();
  const box = (await slider.boundingBox())!;
  const y = box.y + box.height - 22;
  await page.mouse.move(box.x + 2, y);
  await page.mouse.down();
  for (let x = box.x + 4; x < box.x + box.width; x += 4) {
    await page.mouse.move(x, y);
    await page.evaluate(() => new Promise(requestAnimationFrame));
    if ((await slider.getAttribute('aria-valuetext')) === valueText) return;
  }
  throw new Error(`Slider "${label}" has no stop with the text "${valueText}".`);
}
