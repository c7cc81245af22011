import type { Announcement, AnnouncementId, Board, UserSettings } from '@kkachi/api';

import type { PushGateway } from '../../repositories/pushGateway';

type Standing = { saved: Announcement[]; settings: UserSettings; boards: Board[] };

/** Makes the step that tells the gateway of each saved item whose reminders have changed since it last ran. */
export const createSavedReminders = (gateway: PushGateway): ((standing: Standing) => void) => {
  const told = new Map<AnnouncementId, string>();
  let savedBefore: Announcement[] = [];

  return ({ saved, settings: { alertsEnabled, alertLeadDays, alertScope }, boards }) => {
    const remindOf = (id: AnnouncementId, deadlineAt: string | null): void => {
      const wanted = alertsEnabled && deadlineAt !== null ? `${deadlineAt} ${alertLeadDays.join()}` : '';
      if (wanted === (told.get(id) ?? '')) return;
      told.set(id, wanted);
      void (wanted ? gateway.scheduleReminders({ id, deadlineAt }, alertLeadDays) : gateway.cancelReminders(id));
    };
    const staysInScope = ({ boardId }: Announcement): boolean =>
      alertScope === 'savedAndSubscribed' && boards.some((board) => board.id === boardId && board.subscribed);

    const savedIds = new Set(saved.map((item) => item.id));
    for (const item of saved) remindOf(item.id, item.applied ? null : (item.ownDeadlineAt ?? item.deadlineAt));
    for (const item of savedBefore) {
      if (!savedIds.has(item.id)) remindOf(item.id, staysInScope(item) ? item.deadlineAt : null);
    }
    savedBefore = saved;
  };
};
