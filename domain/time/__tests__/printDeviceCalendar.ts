import { streaksOf } from '../../progress/streak';
import { shiftDay } from '../days';
import { periodAround } from '../periods';
import { deviceZone } from '../zone';

// Runs as a child process, since Jest cannot change the time zone of its own. Each argument is a local date.
const zone = deviceZone();
const results = process.argv.slice(2).map((day) => {
  const saveTimes = [`${shiftDay(day, -1)}T23:59:59`, `${day}T00:00:00`, `${shiftDay(day, 1)}T23:59:59`];
  const journalDays = saveTimes.map((localTime) => zone.dayOf(new Date(localTime).toISOString()));
  return {
    day,
    week: Object.values(periodAround('week', day)),
    month: Object.values(periodAround('month', day)),
    streaks: [1, 2, 3].map((dayOffset) => streaksOf(journalDays, shiftDay(day, dayOffset)).current),
  };
});
console.log(JSON.stringify(results));
