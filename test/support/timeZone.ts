declare const setProcessTimeZone: (timeZone: string) => void;

/** Zones with and without DST, on both sides of UTC, with a midnight change and a 45-minute offset. */
export const TIME_ZONES = [
  'UTC',
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Kathmandu',
  'Pacific/Auckland',
];

/** Sets the phone's time zone until the current test ends. Tests start in UTC. */
export function setTimeZone(timeZone: string) {
  setProcessTimeZone(timeZone);
}
