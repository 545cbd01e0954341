import {z} from 'zod';
import {emailField, makeOptional, noteField} from '../../common/fields.js';
import {SALES_ORDER_ACTIONS} from '../sales/salesOrders.js';

const MAX_DESCRIBED_CHARACTER_COUNT = 5;

export const PICK_LIST_STATUSES = SALES_ORDER_ACTIONS.pick;
export const PACKING_SLIP_STATUSES = ['packed', 'shipped'];

export const documentEmailSchema = z.object({
  to: emailField,
  message: makeOptional(noteField),
});

/** Names `characters` with their code points, because the reader's device may lack them too. */
export function describeCharacters(characters) {
  const names = characters
    .slice(0, MAX_DESCRIBED_CHARACTER_COUNT)
    .map(character => {
      const digits = character.codePointAt(0).toString(16).toUpperCase();
      return `${character} (U+${digits.padStart(4, '0')})`;
    });
  return names.join(', ') + (characters.length > names.length ? ', …' : '');
}
