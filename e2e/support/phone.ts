import { expect, type Page } from '@playwright/test';
import {
  DEVICE_SETTINGS_KEY,
  SECURE_STORAGE_KEY_PREFIX,
  STORAGE_KEY_PREFIX,
  type DeviceSettings,
} from '../../dev/deviceSettings';
import type { DeviceLog, MapState } from '../../dev/phoneApi';
import { saveSession } from '../../src/auth/session';
import type { KeyValueStorage } from '../../src/device/system';
import type { MapCamera } from '../../src/utils/geo';
import { API_URL, IS_SCREENSHOT_SUITE } from './environment';
import type { Member } from './members';

const BLANK_PATH = '/blank';

export interface LaunchOptions {
  /** Omit for a fresh install. */
  member?: Member;
  device?: Partial<DeviceSettings>;
  /** The URL that launches the app. */
  link?: string;
}

/** One simulated phone: a browser context that shows dev/phone.html. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly textSizePercent: number,
  ) {}

  async launch({
    member,
    device = {},
    link,
  }: LaunchOptions = {}): Promise<void> {
    // Storage can only be written from a page of the same origin.
    await this.page.route(BLANK_PATH, route =>
      route.fulfill({
        contentType: 'text/html',
        body: '<link rel="icon" href="data:,">',
      }),
    );
    await this.page.goto(BLANK_PATH);
    await this.page.unroute(BLANK_PATH);
    await this.openStorage('').setItem(
      DEVICE_SETTINGS_KEY,
      JSON.stringify({
        map: IS_SCREENSHOT_SUITE ? 'available' : 'blank',
        textSizePercent: this.textSizePercent,
        ...device,
      }),
    );
    if (member) {
      await saveSession(this.openStorage(SECURE_STORAGE_KEY_PREFIX), {
        token: member.token,
        userId: member.id,
      });
    }
    await this.restart(link);
  }

  writeStorageItem(key: string, value: string): Promise<void> {
    return this.openStorage(STORAGE_KEY_PREFIX).setItem(key, value);
  }

  private openStorage(keyPrefix: string): KeyValueStorage {
    const { page } = this;
    return {
      getItem: key =>
        page.evaluate(name => localStorage.getItem(name), keyPrefix + key),
      setItem: (key, value) =>
        page.evaluate(item => localStorage.setItem(item.name, item.value), {
          name: keyPrefix + key,
          value,
        }),
      removeItem: key =>
        page.evaluate(name => localStorage.removeItem(name), keyPrefix + key),
    };
  }

  /** Keeps storage, files and device settings. `link` is the URL that launches the app. */
  async restart(link?: string): Promise<void> {
    const search = link ? `?${new URLSearchParams({ link })}` : '';
    await this.page.goto(`/phone.html${search}`);
    await this.page.waitForFunction(() => 'phone' in window);
  }

  setDevice(changes: Partial<DeviceSettings>): Promise<void> {
    return this.page.evaluate(
      value => window.phone.updateSettings(value),
      changes,
    );
  }

  setAirplaneMode(isEnabled: boolean): Promise<void> {
    return this.setDevice({ network: isEnabled ? 'offline' : 'online' });
  }

  /** Makes upload progress observable. */
  async throttleUploads(bytesPerSecond: number): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Network.enable');
    await session.send('Network.emulateNetworkConditionsByRule', {
      matchedNetworkConditions: [
        {
          urlPattern: `${API_URL}/*`,
          latency: 0,
          downloadThroughput: -1,
          uploadThroughput: bytesPerSecond,
        },
      ],
    });
  }

  setForeground(isForeground: boolean): Promise<void> {
    return this.page.evaluate(
      value => window.phone.setForeground(value),
      isForeground,
    );
  }

  openLink(url: string): Promise<void> {
    return this.page.evaluate(value => window.phone.openLink(value), url);
  }

  readLog(): Promise<DeviceLog> {
    return this.page.evaluate(() => window.phone.log);
  }

  listFileNames(): Promise<string[]> {
    return this.page.evaluate(() => window.phone.listFileNames());
  }

  getMapState(): Promise<MapState | null> {
    return this.page.evaluate(() => window.phone.getMapState());
  }

  async waitForMap(): Promise<void> {
    await expect.poll(() => this.getMapState()).toMatchObject({ isIdle: true });
  }

  /** Moves the camera as a gesture would, and waits for the tiles. */
  async moveMap(camera: MapCamera): Promise<void> {
    await this.waitForMap();
    await this.page.evaluate(value => window.phone.moveMap(value), camera);
    await this.waitForMap();
  }

  /** Sets the displayed date picker to a day such as `2026-03-14`. */
  async pickDate(isoDate: string): Promise<void> {
    const [year, month, day] = isoDate.split('-').map(Number);
    const picker = this.page.getByTestId('date-picker');
    await picker.getByLabel('Day').selectOption({ label: '1' });
    await picker.getByLabel('Year').selectOption({ label: String(year) });
    await picker.getByLabel('Month').selectOption({ index: Number(month) - 1 });
    await picker.getByLabel('Day').selectOption({ label: String(day) });
  }
}
