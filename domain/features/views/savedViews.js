import {z} from 'zod';
import {createTextField, noteField} from '../../common/fields.js';

export const MAX_SAVED_VIEW_COUNT = 20;

/** `params` are the route params of the list `screen`: its filters, search, sort and columns. */
export const savedViewSchema = z.object({
  screen: createTextField(40),
  name: createTextField(40),
  params: z
    .record(createTextField(40), noteField)
    .refine(
      params => Object.keys(params).length <= 30,
      'Use at most 30 settings.',
    ),
});
