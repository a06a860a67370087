import { useRef, useState, type ReactElement } from 'react';
import { updateSettings, useSettings } from '../settingsStore';
import { Choice } from './Choice';
import { HardwareControls } from './HardwareControls';
import { LocationControls } from './LocationControls';
import { PermissionControls } from './PermissionControls';
import { TestLogins } from './TestLogins';

const SCREEN_SIZES = {
  '320x568': '320 × 568',
  '390x844': '390 × 844',
  '430x932': '430 × 932',
};
const TEXT_SIZES = { 100: '100%', 135: '135%', 200: '200%' };

type ScreenSize = keyof typeof SCREEN_SIZES;

export function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [screenSize, setScreenSize] = useState<ScreenSize>('390x844');
  const [link, setLink] = useState('hereabouts://s/');
  const { textSizePercent } = useSettings();
  const [width, height] = screenSize.split('x');

  const getPhoneWindow = (): Window | null | undefined =>
    frameRef.current?.contentWindow;

  function launchApp(search = ''): void {
    getPhoneWindow()?.location.replace(`/phone.html${search}`);
  }

  function changeTextSize(percentText: string): void {
    updateSettings({ textSizePercent: Number(percentText) });
    launchApp();
  }

  async function reinstallApp(): Promise<void> {
    const directory = await navigator.storage.getDirectory();
    for await (const fileName of directory.keys()) {
      await directory.removeEntry(fileName);
    }
    localStorage.clear();
    window.location.reload();
  }

  function leaveAndReturn(): void {
    getPhoneWindow()?.phone.setForeground(false);
    getPhoneWindow()?.phone.setForeground(true);
  }

  return (
    <>
      <iframe
        key={screenSize}
        ref={frameRef}
        title="Phone"
        src={`/phone.html${window.location.search}`}
        allow="autoplay"
        width={width}
        height={height}
      />
      <main>
        <h1>
          Hereabouts
          <small>
            Browser preview. Light and dark follow your system setting.
          </small>
        </h1>
        <TestLogins />
        <section>
          <h2>App</h2>
          <Choice
            label="Screen"
            value={screenSize}
            options={SCREEN_SIZES}
            onChange={setScreenSize}
          />
          <Choice<string>
            label="Text size"
            value={String(textSizePercent)}
            options={TEXT_SIZES}
            onChange={changeTextSize}
          />
          <div className="buttons">
            <button onClick={() => launchApp()}>Restart</button>
            <button onClick={leaveAndReturn}>Leave and return</button>
            <button onClick={reinstallApp}>Reinstall</button>
          </div>
          <label>
            Link
            <input
              value={link}
              onChange={event => setLink(event.target.value)}
            />
          </label>
          <div className="buttons">
            <button onClick={() => getPhoneWindow()?.phone.openLink(link)}>
              Open link
            </button>
            <button
              onClick={() => launchApp(`?${new URLSearchParams({ link })}`)}
            >
              Launch with link
            </button>
          </div>
        </section>
        <LocationControls />
        <PermissionControls />
        <HardwareControls />
      </main>
    </>
  );
}
