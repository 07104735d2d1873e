import { DateTime } from 'luxon';
import { recordCheckIn, recordCheckOut } from '../../src/modules/attendance/recordAttendance.ts';
import { isLateCheckIn } from '../../src/modules/attendance/rules.ts';
import type { CheckIn } from '../../src/modules/attendance/schemas.ts';
import {
  getAttendanceSettings,
  saveAttendanceSettings,
} from '../../src/modules/attendance/settings.ts';
import { attendanceRecords } from '../../src/modules/attendance/tables.ts';
import { getWorkCalendar, getWorkingDates } from '../../src/modules/attendance/workCalendar.ts';
import { DEFAULT_TIME_ZONE } from '../../src/modules/organisations/createOrganisation.ts';
import { samplePeople, type SamplePerson } from './people.ts';
import type { SampleMinistry } from './seedMinistry.ts';

const HISTORY_DAY_COUNT = 199;
const OFFICE = { lat: 17.9707, lng: 102.6186 };
const CHECK_IN_AT_OFFICE: CheckIn = {
  elapsedMs: 0,
  location: { status: 'found', ...OFFICE, isMocked: false },
};

const flaggedCheckIns: Partial<Record<SamplePerson, Partial<CheckIn>>> = {
  member: { location: { status: 'found', lat: 17.9631, lng: 102.6094, isMocked: false } },
  budgetOfficer: { location: { status: 'denied' } },
  assistant: { elapsedMs: 42 * 60_000 },
};

/** `member` and `director` are left out, so that a visitor can check in as either. */
const todayCheckInTimes: Partial<Record<SamplePerson, string>> = {
  secretariat: '07:41',
  admin: '07:48',
  cabinetChief: '07:52',
  divisionHead: '07:57',
  assistant: '08:04',
  minister: '08:09',
  financeDirector: '08:27',
};

const people = Object.keys(samplePeople) as SamplePerson[];

function getLocalTime(date: string, time: string, minuteOffset = 0): Date {
  return DateTime.fromISO(`${date}T${time}`, { zone: DEFAULT_TIME_ZONE })
    .plus({ minutes: minuteOffset })
    .toJSDate();
}

/** Inserted in bulk: over a thousand check-ins through `recordCheckIn` would slow every start. */
async function insertHistory(
  ministry: SampleMinistry,
  dates: string[],
  workStart: string,
): Promise<void> {
  const records = dates.flatMap((date, dateIndex) =>
    people.flatMap((person, personIndex) => {
      // A fixed scatter from 0 to 46. Some people and some months have more absences than others.
      const scatter = (dateIndex * 17 + personIndex * 29) % 47;
      if (scatter < (personIndex % 3) + (Number(date.slice(5, 7)) % 4)) return [];
      const checkIn = getLocalTime(date, '07:35', scatter);
      return {
        ...OFFICE,
        orgId: ministry.orgId,
        userId: ministry.userIds[person],
        date,
        checkIn,
        checkOut: getLocalTime(date, '16:00', (scatter * 7) % 40),
        late: isLateCheckIn(checkIn, workStart, DEFAULT_TIME_ZONE),
        isInsideGeofence: true,
      };
    }),
  );
  await ministry.getContext('admin').database.insert(attendanceRecords).values(records);
}

async function recordDayWithFlags(
  { clock, getContext }: SampleMinistry,
  date: string,
): Promise<void> {
  for (const [index, person] of people.entries()) {
    const checkIn = { ...CHECK_IN_AT_OFFICE, ...flaggedCheckIns[person] };
    clock.set(getLocalTime(date, '07:44', index * 3));
    clock.advance(checkIn.elapsedMs);
    await recordCheckIn(getContext(person), checkIn);
    clock.set(getLocalTime(date, '16:02', index * 4));
    await recordCheckOut(getContext(person), { elapsedMs: 0 });
  }
}

export async function seedAttendance(ministry: SampleMinistry): Promise<void> {
  const admin = ministry.getContext('admin');
  const settings = await getAttendanceSettings(admin);
  await saveAttendanceSettings(admin, { ...settings, geofence: { ...OFFICE, radiusM: 250 } });

  const today = ministry.getDate(0);
  const { days } = await getWorkCalendar(admin, {
    startDate: ministry.getDate(-HISTORY_DAY_COUNT),
    endDate: today,
  });
  const workingDates = getWorkingDates(days);
  const [latestPastDate, ...earlierDates] = workingDates.filter(date => date < today).reverse();
  await insertHistory(ministry, earlierDates.reverse(), settings.workStart);
  if (latestPastDate) await recordDayWithFlags(ministry, latestPastDate);

  if (!workingDates.includes(today)) return;
  for (const [person, time] of Object.entries(todayCheckInTimes)) {
    ministry.setClock(0, time);
    await recordCheckIn(ministry.getContext(person as SamplePerson), CHECK_IN_AT_OFFICE);
  }
}
