import { formatQuantity } from '../../utils/format';

/** "1 spot here", "28 spots here", or "500+ spots here" when the server holds more. */
export function formatSpotsHere(count: number, isCapped: boolean): string {
  return `${isCapped ? `${count}+ spots` : formatQuantity(count, 'spot')} here`;
}
