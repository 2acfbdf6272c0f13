import fc from 'fast-check';

import { applyChange, type Change } from '@/preferences/changes';
import { createDefaultPreferences } from '@/preferences/model';
import { FakeAccountServer } from '@/tests/support/FakeAccountServer';

import { NETWORK_MODES, SimulatedDevice } from './SimulatedDevice';

const beachId = fc.constantFrom('a', 'b', 'c', 'd');

const change: fc.Arbitrary<Change> = fc.oneof(
  { weight: 3, arbitrary: fc.record({ type: fc.constant('saveBeach'), beachId }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('removeBeach'), beachId }) },
  fc.record({ type: fc.constant('moveBeach'), beachId, previousBeachId: fc.option(beachId) }),
  fc.record({ type: fc.constant('updateAlert'), beachId, fields: fc.record({ alertEnabled: fc.boolean() }) }),
  fc.record({
    type: fc.constant('updateLimits'),
    fields: fc.oneof(fc.record({ maxWaveFt: fc.nat(30) }), fc.record({ maxWindMph: fc.nat(60) })),
  }),
  fc.record({
    type: fc.constant('updateUnits'),
    fields: fc.record({ lengthUnit: fc.constantFrom('feet', 'meters') }),
  }),
);

const step = fc.record({
  deviceIndex: fc.nat(2),
  change,
  networkMode: fc.constantFrom(...NETWORK_MODES),
  latencyMs: fc.nat(400),
  shouldRestart: fc.nat(7).map((value) => value === 7),
  pauseMs: fc.nat(700),
});

type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;
type Edit = { deviceId: string; changeNumber: number; path: string; change: Change };

const PATHS_BY_TYPE: Record<string, string> = { updateLimits: '/me/limits', updateUnits: '/me/settings' };

/** Also lists the edits in the order in which accepted writes first claimed to include them. */
class RecordingServer extends FakeAccountServer {
  unclaimedEdits: Edit[] = [];
  claimedEdits: Edit[] = [];

  writeDocument(...[path, write]: Parameters<FakeAccountServer['writeDocument']>) {
    const reply = super.writeDocument(path, write);
    const isClaimed = (edit: Edit) =>
      reply[0] === 200 &&
      edit.path === path &&
      edit.deviceId === write.deviceId &&
      edit.changeNumber <= write.changeNumber;
    this.claimedEdits.push(...this.unclaimedEdits.filter(isClaimed));
    this.unclaimedEdits = this.unclaimedEdits.filter((edit) => !isClaimed(edit));
    return reply;
  }
}

/** Plays `steps` on three devices, then restores the network and lets them settle. */
async function runScenario(steps: Step[]) {
  const server = new RecordingServer();
  const devices = [0, 1, 2].map((index) => new SimulatedDevice(server, `device${index}`));
  for (const [stepIndex, step] of steps.entries()) {
    const { deviceIndex, change, networkMode, latencyMs, shouldRestart, pauseMs } = step;
    const device = Object.assign(devices[deviceIndex]!, { networkMode, latencyMs });
    device.edit(change);
    server.unclaimedEdits.push({
      deviceId: device.userData.deviceId,
      changeNumber: device.userData.lastChangeNumber,
      path: PATHS_BY_TYPE[change.type] ?? '/me/saved-beaches',
      change,
    });
    if (shouldRestart) device.restart(`launch${stepIndex}`);
    await jest.advanceTimersByTimeAsync(pauseMs);
  }
  // The first round sends every queue; the second fetches what the first wrote.
  for (let round = 0; round < 2; round += 1) {
    devices.forEach((device) => device.reconnect());
    await jest.advanceTimersByTimeAsync(120_000);
  }
  devices.forEach(({ engine }) => engine.stop());
  return { server, devices };
}

test('three devices converge on the result of applying every edit exactly once', async () => {
  jest.useFakeTimers();
  // The backoff's jitter would make a failure irreproducible from the seed.
  jest.spyOn(Math, 'random').mockReturnValue(0.5);

  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async (steps) => {
      const { server, devices } = await runScenario(steps);

      const expectedPreferences = createDefaultPreferences();
      server.claimedEdits.forEach((edit) => applyChange(expectedPreferences, edit.change));
      expect(server.unclaimedEdits).toEqual([]);
      expect(server.getPreferences()).toEqual(expectedPreferences);
      for (const device of devices) {
        expect(device.getPreferences()).toEqual(expectedPreferences);
        expect(device.getQueueLength()).toBe(0);
      }
    }),
    { numRuns: 100 },
  );
});
