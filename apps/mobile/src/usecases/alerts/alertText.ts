import type { Alert } from '@kkachi/api';
import { getClosingTime, kstDay, weekdayOf } from '@kkachi/rules';
import type { i18n } from 'i18next';

import { dDayText } from '../../entities/dDayText';
import { localName } from '../../entities/localName';
import type { AlertChannel, SystemNotification } from '../../repositories/alertPorts';

export const channelOf = (alert: Alert): AlertChannel => (alert.kind === 'post' ? 'posts' : 'deadlines');

// Never "tomorrow": an alert may lie in the tray for days.
const formatDeadline = ({ t }: i18n, deadlineAt: string): string => {
  const closesOn = kstDay(deadlineAt);
  const [, month = 1, day] = closesOn.split('-').map(Number);
  const date = t('date.withWeekday', {
    date: t('date.day', { month: t('date.months', { returnObjects: true })[month - 1], day }),
    weekday: t('date.weekdays', { returnObjects: true })[weekdayOf(closesOn)],
  });
  const closingTime = getClosingTime(deadlineAt);
  return closingTime === null ? date : `${date} ${closingTime}`;
};

const headline = (i18n: i18n, alert: Alert): string => {
  if (alert.kind === 'post') {
    const board = localName(i18n.language, alert.boardName, alert.boardNameEn);
    const { keyword } = alert;
    return keyword === null ? i18n.t('alerts:ring.post', { board }) : i18n.t('alerts:ring.keyword', { board, keyword });
  }
  const closing = formatDeadline(i18n, alert.deadlineAt);
  return alert.kind === 'moved'
    ? i18n.t('alerts:ring.moved', { closing })
    : i18n.t('alerts:ring.reminder', { closing, dDay: dDayText(alert.leadDay) });
};

/** An alert in the student's language. */
export const notificationOf = (i18n: i18n, alert: Alert, sounds: boolean): SystemNotification => ({
  id: alert.id,
  announcementId: alert.announcementId,
  channel: { id: channelOf(alert), name: i18n.t(`alerts:channel.${channelOf(alert)}`) },
  title: headline(i18n, alert),
  body: alert.title,
  sounds,
});
