import { joinQuantities } from './joinQuantities';

/** Shortens `text` to `maxLength` code points and an ellipsis. It cuts between words, so `1:1000` never reads `1:10…`. */
export function abbreviateStepText(text: string, maxLength: number): string {
  const characters = Array.from(joinQuantities(text.trim().replace(/\s+/g, ' ')));
  if (characters.length <= maxLength) return characters.join('');
  const spaceIndex = characters.lastIndexOf(' ', maxLength);
  return `${characters.slice(0, spaceIndex === -1 ? maxLength : spaceIndex).join('')}…`;
}
