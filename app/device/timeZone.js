import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

// Hermes keeps the time zone that it started in, and React Native never resets it. After a flight
// every Date would be off until the engine restarts.

const phoneZone = () => getCalendars()[0].timeZone;
const zoneAtLaunch = phoneZone();

export const datesAreStale = () => phoneZone() !== zoneAtLaunch;

export const restartDates = () => reloadAppAsync('The time zone changed');
