import { buildMediaPath } from '../../../src/domain/mediaPaths';
import { addCalendarDays, getDateInYear, getYear } from '../../../src/domain/time/calendar';
import { personSchema, type Person } from '../../../src/types/entities';
import type { CalendarDate, Timestamp } from '../../../src/types/time';
import { buildTimestamp } from '../buildTimestamp';

export function buildSamplePeople(
  today: CalendarDate,
  getCreatedAt: (personId: string) => Timestamp | undefined,
): Person[] {
  const people = [
    {
      id: 'maya',
      name: 'Maya Okafor',
      birthday: '1993-06-21',
      photoUri: buildMediaPath('avatars', 'maya'),
      meetupIntervalDays: 14,
      notes:
        'Oat flat white, extra hot. Allergic to walnuts.\nGift ideas: the green fountain pen, a pottery class, anything with a heron on it.',
    },
    {
      id: 'ines',
      name: 'Inês Carvalho',
      birthday: getDateInYear(addCalendarDays(today, 5), getYear(today) - 32),
      photoUri: buildMediaPath('avatars', 'ines'),
      notes: 'Restores tiles at the museum. Hates surprise parties, loves surprise cake. Her cat is called Bacalhau.',
    },
    {
      id: 'sam',
      name: 'Sam Whitlock',
      birthday: '--11-08',
      photoUri: buildMediaPath('avatars', 'sam'),
      meetupIntervalDays: 30,
      notes: 'Owns 61 board games and reads every rule book aloud. Still has my blue casserole dish.',
    },
    {
      id: 'tomas',
      name: 'Tomás Ferreira',
      birthday: '1989-03-14',
      photoUri: buildMediaPath('avatars', 'tomas'),
      notes:
        'His boat is Andorinha, pontoon C at Belém. Bring ginger biscuits. Tell him things start half an hour before they do.',
    },
    {
      id: 'zoe',
      name: 'Zoë Lindqvist',
      birthday: '1996-02-29',
      photoUri: buildMediaPath('avatars', 'zoe'),
      notes: 'Vegetarian. Will swim in anything. When she says “a short walk”, pack lunch.',
    },
    {
      id: 'priya',
      name: 'Priya Nair',
      nickname: 'Pri',
      birthday: '--09-17',
      notes: 'Writing a thesis on seagrass. Ask about the seagrass, not the thesis.',
    },
    {
      id: 'kenji',
      name: 'Kenji Mori',
      photoUri: buildMediaPath('avatars', 'kenji'),
      notes: 'Row F, on the aisle. Stays until the end of the credits.',
    },
    {
      id: 'mum',
      name: 'Mum',
      birthday: '1961-04-26',
      photoUri: buildMediaPath('avatars', 'mum'),
      notes: 'Window seat, morning flights. Likes the lemon soap from the shop by the cathedral.',
    },
    {
      id: 'leo',
      name: 'Léo Marchand',
      birthday: '--08-03',
      meetupIntervalDays: 30,
      notes: 'Bakes from four in the morning, so afternoons are best. His daughter is Margaux.',
    },
    {
      id: 'graca',
      name: 'Graça Almeida',
      nickname: 'Dona Graça',
      birthday: '1944-10-12',
      meetupIntervalDays: 14,
      notes: 'Second floor, left. Knock loudly. Never return her dish empty.',
    },
    { id: 'amara', name: 'Amara Diallo', nickname: 'Ami', notes: 'From pottery. Just moved here from Marseille.' },
    {
      id: 'daniel',
      name: 'Daniel Brandt',
      nickname: 'Dan',
      archivedAt: buildTimestamp(today, -400, '10:00'),
      notes: 'Old flatmate. Moved to Wellington.',
    },
  ];
  return people.map((person) => personSchema.parse({ ...person, createdAt: getCreatedAt(person.id) }));
}
