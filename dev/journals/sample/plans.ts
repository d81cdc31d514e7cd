import { addCalendarDays } from '../../../src/domain/time/calendar';
import type { Plan, Reminder } from '../../../src/types/entities';
import type { CalendarDate } from '../../../src/types/time';
import { buildTimestamp } from '../buildTimestamp';

/** Returns one unanswered past plan and two upcoming plans. None includes a person who is overdue for a meetup. */
export function buildSamplePlans(today: CalendarDate): Plan[] {
  const plans: Omit<Plan, 'repeatYearly' | 'state'>[] = [
    {
      id: 'climbing',
      title: 'Climbing',
      startAt: buildTimestamp(today, -3, '18:00'),
      personIds: ['zoe'],
      alertOffsetMin: 60,
    },
    {
      id: 'dumplings',
      title: 'Dumpling night',
      startAt: buildTimestamp(today, 2, '19:30'),
      personIds: ['kenji', 'priya'],
      alertOffsetMin: 60,
    },
    {
      id: 'sailing',
      title: 'Sail to Cascais',
      startAt: buildTimestamp(today, 11, '10:00'),
      personIds: ['tomas', 'maya', 'sam'],
      alertOffsetMin: 1440,
    },
  ];
  return plans.map((plan) => ({ ...plan, repeatYearly: false, state: 'scheduled' }));
}

export function buildSampleReminders(today: CalendarDate): Reminder[] {
  return [
    {
      id: 'thesis',
      personId: 'priya',
      title: 'Priya’s thesis defence',
      date: addCalendarDays(today, 16),
      time: '09:00',
      alertOffsetMin: 1440,
      repeatYearly: false,
      enabled: true,
    },
  ];
}
