/** At 4 bytes for each code point, the name stays within the 255 bytes that file systems allow. */
const MAX_SLUG_LENGTH = 50;

function createSlug(title: string): string {
  const words = title.toLowerCase().match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ['run'];
  return Array.from(words.join('-')).slice(0, MAX_SLUG_LENGTH).join('').replace(/-$/, '');
}

/** Returns a name such as `western-blot-2027-01-07-1420.json`, with `startedAt` in `timeZone`. */
export function createExportFileName(title: string, startedAt: string, timeZone: string): string {
  // Hermes on iOS has no dependable `formatToParts`.
  const dateText = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  }).format(Date.parse(startedAt));
  const [day, month, year, hour, minute] = dateText.split(/\D+/);
  return `${createSlug(title)}-${year}-${month}-${day}-${hour}${minute}.json`;
}
