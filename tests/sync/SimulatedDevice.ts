import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { proxy } from 'valtio';
import { deepClone } from 'valtio/utils';

import type { Change } from '@/preferences/changes';
import { assignOwner } from '@/preferences/ownership';
import { recordChange } from '@/preferences/queue';
import { createDefaultUserData } from '@/preferences/store';
import { startSyncEngine, type SyncEngine } from '@/sync/engine';
import type { FakeAccountServer, Reply } from '@/tests/support/FakeAccountServer';

const MEMBER_ID = 'ana';

/** With `timeoutWrites`, a write fails on the device at once, and still reaches the server after the latency. */
export const NETWORK_MODES = ['online', 'offline', 'loseWriteReplies', 'timeoutWrites'] as const;

const waitForDelay = (delayMs: number) => new Promise((resolve) => setTimeout(resolve, delayMs));

/** The real queue and engine of one phone, behind a network that the test controls. Needs fake timers. */
export class SimulatedDevice {
  userData = proxy(createDefaultUserData());
  networkMode: (typeof NETWORK_MODES)[number] = 'online';
  latencyMs = 10;
  onOutcome = jest.fn();
  engine: SyncEngine;

  constructor(
    private server: FakeAccountServer,
    deviceId: string,
  ) {
    this.userData.deviceId = deviceId;
    assignOwner(this.userData, MEMBER_ID);
    this.engine = this.startEngine();
  }

  edit(change: Change) {
    recordChange(this.userData, change);
  }

  /** Launches the app again under a new device id, with `storedData` in its storage. */
  restart(deviceId: string, storedData = this.userData) {
    this.engine.stop();
    this.userData = proxy({ ...deepClone(storedData), deviceId });
    this.engine = this.startEngine();
  }

  reconnect() {
    this.networkMode = 'online';
    this.engine.requestSync();
  }

  getPreferences() {
    const { savedBeaches, limits, units } = this.userData;
    return JSON.parse(JSON.stringify({ savedBeaches, limits, units }));
  }

  getQueueLength() {
    return this.userData.queuesByOwnerId[MEMBER_ID]?.length ?? 0;
  }

  private startEngine() {
    const api = axios.create({ adapter: (config) => this.sendRequest(config) });
    return startSyncEngine({ userData: this.userData, memberId: MEMBER_ID, api, onOutcome: this.onOutcome });
  }

  private async deliverRequest({ method, url, params, data }: InternalAxiosRequestConfig): Promise<Reply> {
    await waitForDelay(this.latencyMs);
    return method === 'get'
      ? this.server.readDocument(url!, params.deviceId)
      : this.server.writeDocument(url!, JSON.parse(data));
  }

  private async sendRequest(config: InternalAxiosRequestConfig) {
    const { networkMode } = this;
    const isWrite = config.method === 'put';
    if (networkMode === 'offline') throw new AxiosError('Network error');
    const delivery = this.deliverRequest(config);
    if (isWrite && networkMode === 'timeoutWrites') throw new AxiosError('Timeout');
    const [status, data] = await delivery;
    await waitForDelay(this.latencyMs);
    if (isWrite && networkMode === 'loseWriteReplies') throw new AxiosError('Connection reset');
    const response = { status, data, statusText: '', headers: {}, config };
    if (status !== 200) throw new AxiosError('Request failed', undefined, config, undefined, response);
    return response;
  }
}
