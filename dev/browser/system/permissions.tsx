import type { PermissionName, SystemPermissions } from '../standIn';
import { say, showDialog } from './showDialog';
import { systemSettings } from './systemSettings';

const QUESTIONS: Record<PermissionName, string> = {
  photos: say('‘까치’가 사진 보관함에 사진을 추가하려고 합니다', '“Kkachi” would like to add to your photos'),
  notifications: say('‘까치’에서 알림을 보내려고 합니다', '“Kkachi” would like to send you notifications'),
};

const openPrompts: Partial<Record<PermissionName, Promise<void>>> = {};

const prompt = async (name: PermissionName): Promise<void> => {
  const answer = await showDialog(
    'alert',
    QUESTIONS[name],
    <footer>
      <button value="denied">{say('허용 안 함', 'Don’t allow')}</button>
      <button value="granted">{say('허용', 'Allow')}</button>
    </footer>,
  );
  systemSettings.setState({ [name]: answer === 'granted' ? 'granted' : 'denied' });
  delete openPrompts[name];
};

export const permissions: SystemPermissions = {
  status: (name) => systemSettings.getState()[name],
  request: async (name) => {
    if (permissions.status(name) === 'undecided') await (openPrompts[name] ??= prompt(name));
    return permissions.status(name);
  },
};
