import { getWeekday } from '@sorotta/domain/dates/calendarDates.js';
import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { describePlan, groupDays } from '@sorotta/domain/itinerary/describePlan.js';
import { PLAN_CONFIRMED_KEY, readPlan } from '@sorotta/domain/itinerary/planAnswers.js';
import { getInviterPrefix } from '@sorotta/domain/procedures/visit/participants.js';

import { OF_FIRST_VISITOR, OTHER_VISITOR_COUNT, PASSPORT_NAME } from './personSources.js';

const WEEKDAY_NAMES = '日月火水木金土';

function formatDay({ date }) {
  return `${formatDate(date, 'ja')}（${WEEKDAY_NAMES[getWeekday(date)]}）`;
}

function listScheduleRows(answers) {
  const plan = readPlan(answers.resolvedCase.input.answers);
  const days = plan ? describePlan(plan, null) : [];
  const inviter = answers.createScopedReader(getInviterPrefix(answers.resolvedCase));
  const inviterContact = `招へい人 ${PASSPORT_NAME.getText(inviter)}\n${inviter.getText('phone')}`.trim();
  const firstNightAtHome = days.find((day) => !day.overnight && !day.lodging);

  function getLodgingText(day) {
    if (day.lodging || day.overnight || day === days.at(-1)) {
      return day.lodging?.ja;
    }
    return day === firstNightAtHome ? `招へい人宅\n${inviter.getText('address')}`.trim() : '招へい人宅';
  }

  return groupDays(days).map(([day, ...laterDays]) => ({
    dates: laterDays.length > 0 ? `${formatDay(day)}～\n${formatDay(laterDays.at(-1))}` : formatDay(day),
    activity: day.printedActivity,
    contact: day.contact ?? inviterContact,
    lodging: getLodgingText(day),
  }));
}

function createColumn({ property, ...column }) {
  return { fieldKey: PLAN_CONFIRMED_KEY, getText: ({ row }) => row[property], align: 'left', size: 8, ...column };
}

/** @type {import('../types.js').Sheet} */
export const SCHEDULE_OF_STAY = {
  id: 'schedule-of-stay',
  title: '滞在予定表',
  blank: { id: 'mofa-schedule-of-stay', pageNumber: 1 },
  captionStyles: { ja: { typeface: 'gothic', size: 10 }, en: { typeface: 'mincho', size: 10 } },
  items: [
    { type: 'static', ja: { text: '滞在予定表', x: 94.1, y: 23.1, right: 118, size: 14, isBold: true } },
    {
      type: 'date',
      ja: { text: '令 和', x: 148.7, y: 28.1, right: 156.9 },
      units: { yearX: 165.6, monthX: 177.9, dayX: 190.1, y: 28.1 },
    },
    {
      type: 'textBox',
      ...PASSPORT_NAME,
      ...OF_FIRST_VISITOR,
      ja: { text: '査証申請人', x: 20, y: 42.6, right: 36.8 },
      box: { left: 36.8, top: 35.3, right: 67.8, bottom: 47.3 },
      align: 'center',
      size: 8.5,
    },
    {
      type: 'textBox',
      ...OTHER_VISITOR_COUNT,
      captions: [
        { text: 'ほか', x: 67.8, y: 42.6, right: 74.8 },
        { text: '名の滞在予定は次のとおりです。', x: 81.3, y: 42.6, right: 128.5 },
      ],
      box: { left: 74.3, top: 38.8, right: 81, bottom: 43.8 },
      align: 'center',
    },
    {
      type: 'table',
      getRows: listScheduleRows,
      top: 64.6,
      rowHeight: 11.09,
      rowCount: 17,
      continuesOnNextSheet: true,
      captions: [
        { text: '年 月 日', x: 34.3, y: 57.6, right: 49 },
        { text: '行 動 予 定', x: 74.7, y: 57.6, right: 94.8 },
        { text: '連 絡 先', x: 120.5, y: 57.6, right: 135.1 },
        { text: '宿 泊 予 定 先', x: 158.1, y: 57.6, right: 183.8 },
      ],
      rules: [
        { left: 19.7, right: 192.7, y: 53.6, thickness: 0.5 },
        { left: 19.7, right: 192.7, y: 64.6, thickness: 0.5 },
        { left: 19.7, right: 192.7, y: 75.6, thickness: 0.5 },
        { left: 19.7, right: 192.7, y: 86.6, thickness: 0.5 },
        { left: 19.7, right: 192.7, y: 97.7, thickness: 0.5 },
        { left: 19.7, right: 192.7, y: 108.7, thickness: 0.5 },
        { left: 19.7, right: 192.7, y: 119.8, thickness: 0.5 },
        { left: 19.7, right: 192.7, y: 130.9, thickness: 0.5 },
        { left: 19.7, right: 192.7, y: 142, thickness: 0.5 },
        { left: 19.7, right: 192.7, y: 153.1, thickness: 0.5 },
        { left: 19.7, right: 192.7, y: 164.2, thickness: 0.5 },
        { left: 19.7, right: 192.7, y: 175.3, thickness: 0.5 },
        { left: 19.7, right: 192.7, y: 186.4, thickness: 0.5 },
        { left: 19.7, right: 192.7, y: 197.6, thickness: 0.5 },
        { left: 19.7, right: 192.7, y: 208.7, thickness: 0.5 },
        { left: 19.7, right: 192.7, y: 219.8, thickness: 0.5 },
        { left: 19.7, right: 192.7, y: 230.9, thickness: 0.5 },
        { left: 19.7, right: 192.7, y: 242, thickness: 0.5 },
        { left: 19.7, right: 192.7, y: 253.1, thickness: 0.5 },
        { x: 20, top: 53.9, bottom: 253.4 },
        { x: 63.1, top: 53.9, bottom: 253.4 },
        { x: 106.2, top: 53.9, bottom: 253.4 },
        { x: 149.3, top: 53.9, bottom: 253.4 },
        { x: 192.4, top: 53.9, bottom: 253.4 },
      ],
      columns: [
        createColumn({ property: 'dates', label: '年月日', left: 21, right: 63.1, size: 9 }),
        createColumn({ property: 'activity', label: '行動予定', left: 63.4, right: 106 }),
        createColumn({ property: 'contact', label: '連絡先', left: 106.5, right: 149.1 }),
        createColumn({ property: 'lodging', label: '宿泊予定先', left: 149.6, right: 192.2 }),
      ],
    },
  ],
};
