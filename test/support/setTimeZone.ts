declare function setProcessTimeZone(timeZone: string): void;

/** With and without daylight saving time. In Santiago the clock change skips midnight. */
export const TIME_ZONES = [
  'Asia/Seoul',
  'Asia/Kathmandu',
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Europe/London',
];

/** Lasts until the end of the test. The test file must run in `timeZoneEnvironment.js`. */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}
