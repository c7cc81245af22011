import type { Device } from '@kkachi/mobile/repositories/device.ts';
import type { ReactNode } from 'react';

import type { PermissionName } from '../standIn';
import { say, showDialog } from './showDialog';
import { systemSettings } from './systemSettings';

/** react-native-web's AppState follows the page's visibility, so the page is hidden while another app is in front. */
const showOtherApp = (title: string, content: ReactNode): void => {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
  void showDialog(
    'sheet',
    title,
    <>
      {content}
      <footer>
        <button>{say('까치로 돌아가기', 'Back to Kkachi')}</button>
      </footer>
    </>,
  ).then(() => {
    Reflect.deleteProperty(document, 'visibilityState');
    document.dispatchEvent(new Event('visibilitychange'));
  });
};

const PermissionSwitch = ({ name, label }: { name: PermissionName; label: string }): ReactNode => (
  <label>
    {label}
    <input
      type="checkbox"
      role="switch"
      className="switch"
      defaultChecked={systemSettings.getState()[name] === 'granted'}
      onChange={({ target }) => systemSettings.setState({ [name]: target.checked ? 'granted' : 'denied' })}
    />
  </label>
);

export const showSystemSettings = (): void =>
  showOtherApp(
    say('시스템 설정', 'System settings'),
    <section>
      <PermissionSwitch name="photos" label={say('사진', 'Photos')} />
      <PermissionSwitch name="notifications" label={say('알림', 'Notifications')} />
    </section>,
  );

export const showStorePage = (): void =>
  showOtherApp(
    say('앱 스토어', 'App store'),
    <section>
      <p>{say('휴대폰에서는 스토어의 까치 페이지가 열립니다.', 'On a phone, this is Kkachi’s page in the store.')}</p>
    </section>,
  );

export const showShareSheet: Device['share'] = async ({ message }) => {
  const choice = await showDialog(
    'sheet',
    say('공유', 'Share'),
    <>
      <section>
        <p>{message}</p>
      </section>
      <footer>
        <button>{say('닫기', 'Close')}</button>
        <button value="copy">{say('복사', 'Copy')}</button>
      </footer>
    </>,
  );
  if (choice === 'copy') await navigator.clipboard.writeText(message);
};
