import { SEARCH_MIN_LENGTH } from '../../config/limits';
import { countCharacters } from '../../utils/text';

export function isSearchable(text: string): boolean {
  return countCharacters(text.trim().replace(/^@/, '')) >= SEARCH_MIN_LENGTH;
}
