import { completeSignIn, createMember, signIn } from './support/account';
import { openBeach, WAIKIKI_BEACH_ID } from './support/beaches';
import { expect, test } from './support/fixtures';
import {
  answerPermissionPrompt,
  enableAlert,
  openAlertSheet,
  readPushToken,
  runAlertJobAt,
} from './support/morningAlerts';
import { setFitRanges } from './support/savedBeaches';
import { expectAccessible } from './support/screenshots';

// Tests start at 3:41 AM in Hawaii.
const SIX_IN_HAWAII = '2027-07-17T06:00:00-10:00';

const WAILEA_BEACH_ID = 'hi278988';

test.beforeEach(({ server }) => server.api.put('/dev/pushes/outcome', { data: { outcome: 'accepted' } }));

test('a new snorkeler on Maui with a phone on Eastern time gets an alert for their own limits', async ({
  page,
  server,
}) => {
  await setFitRanges(server, WAILEA_BEACH_ID, [['2027-07-17T07:00:00-10:00', '2027-07-17T10:00:00-10:00']]);
  await openBeach(page, WAILEA_BEACH_ID);
  await page.getByRole('button', { name: /Morning alert/ }).click();
  await page.getByRole('button', { name: /^Your limits/ }).click();
  await page.getByText('Snorkel', { exact: true }).click();
  await page.getByRole('button', { name: 'Close' }).last().click();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await completeSignIn(page, server, createMember());

  await enableAlert(page);

  await expect(page.getByText('12:00 PM on this phone’s clock')).toBeVisible();
  expect(await runAlertJobAt(server, SIX_IN_HAWAII, await readPushToken(page))).toMatchObject([
    { title: 'Wailea Beach', body: expect.stringContaining('7–10 AM HST fits your limits') },
  ]);
});

test.describe('a member', () => {
  test.beforeEach(async ({ page, server }) => {
    await setFitRanges(server, WAIKIKI_BEACH_ID, [
      ['2027-07-17T07:00:00-10:00', '2027-07-17T11:00:00-10:00'],
    ]);
    await signIn(page, server);
    await openAlertSheet(page, WAIKIKI_BEACH_ID);
  });

  test('acceptance 9: an alert at 06:00 in Hawaii sends exactly one push, at 06:00 Hawaii time', async ({
    page,
    server,
  }) => {
    await enableAlert(page);
    await expect(page.getByText('6:00 AM HST', { exact: true })).toBeVisible();
    const token = await readPushToken(page);

    expect(await runAlertJobAt(server, '2027-07-17T05:58:00-10:00', token)).toEqual([]);
    const pushes = await runAlertJobAt(server, SIX_IN_HAWAII, token);

    expect(pushes).toMatchObject([
      {
        title: expect.stringMatching(/^Waik/),
        body: expect.stringContaining('7–11 AM HST fits your limits'),
      },
    ]);
    expect(await runAlertJobAt(server, '2027-07-17T06:01:00-10:00', token)).toEqual(pushes);
    expect(await runAlertJobAt(server, '2027-07-17T08:00:00-10:00', token)).toEqual(pushes);
  });

  test('sees the window that the alert would name', async ({ page }) => {
    await enableAlert(page);

    await expect(page.getByText('Fits 7–11 AM HST')).toBeVisible();
    await expectAccessible(page);
  });

  test('gets the alert at the time chosen on the slider', async ({ page, server }) => {
    await enableAlert(page);
    const token = await readPushToken(page);
    const box = (await page.getByRole('slider', { name: 'Alert time' }).boundingBox())!;
    const write = page.waitForResponse((response) => !!response.request().postData()?.includes('"07:00"'));

    await page.mouse.click(box.x + box.width / 2, box.y + box.height - 36, { delay: 100 });
    await write;

    expect(await runAlertJobAt(server, SIX_IN_HAWAII, token)).toHaveLength(0);
    expect(await runAlertJobAt(server, '2027-07-17T07:00:00-10:00', token)).toHaveLength(1);
  });

  test('gets a failed push on the retry', async ({ page, server }) => {
    await enableAlert(page);
    const token = await readPushToken(page);
    await server.api.put('/dev/pushes/outcome', { data: { outcome: 'failed' } });
    expect(await runAlertJobAt(server, SIX_IN_HAWAII, token)).toHaveLength(0);

    await server.api.put('/dev/pushes/outcome', { data: { outcome: 'accepted' } });

    expect(await runAlertJobAt(server, '2027-07-17T06:01:00-10:00', token)).toHaveLength(1);
  });

  test('opens Saved from the notification', async ({ page, server }) => {
    await enableAlert(page);
    await runAlertJobAt(server, SIX_IN_HAWAII, await readPushToken(page));

    await page.getByRole('button', { name: 'Open', exact: true }).click();

    await expect(page.getByTestId(`saved-beach-${WAIKIKI_BEACH_ID}`)).toBeVisible();
  });

  test('who denies permission is led to the system’s settings', async ({ page }) => {
    answerPermissionPrompt(page, 'dismiss');
    await page.getByRole('switch', { name: 'Alert me' }).click();
    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('tab', { name: /Settings/ }).click();
    await expect(page.getByText('Notifications are off')).toBeVisible();
    await expectAccessible(page);
    const registration = page.waitForRequest(
      (request) => request.url().endsWith('/me/push-tokens') && request.method() === 'PUT',
    );

    answerPermissionPrompt(page, 'accept');
    await page.getByRole('link', { name: 'Open settings' }).click();
    await registration;

    await expect(page.getByText('Notifications are off')).toBeHidden();
  });
});
