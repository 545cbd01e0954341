import {sumBy} from 'es-toolkit';
import {z} from 'zod';
import {defineErrors} from '../../common/errors.js';

export const MAX_LABEL_COUNT = 5000;
export const MAX_PRINT_JOB_COUNT = 100;

export const copyCountField = z.int().min(1).max(500);

export const createPrintError = defineErrors({
  TOO_MANY_LABELS: [
    413,
    'That is {{labelCount}} labels. Print at most {{limit}} at a time.',
  ],
  PRINT_QUEUE_FULL: [
    413,
    '{{limit}} print jobs are already waiting. Retry or remove them first.',
  ],
  CODE_EXCEEDS_LABEL: [
    422,
    'The code of {{title}} is too long for this label size.',
  ],
  PRINTER_UNREACHABLE: [
    503,
    'Printer unreachable. The labels are kept for a retry.',
  ],
  PRINT_JOB_NOT_STORED: [
    507,
    'Printer unreachable, and this device could not save the labels. Retry before closing the app.',
  ],
});

/** Returns the number of physical labels that a job prints. */
export function countLabels({labels, copyCount}) {
  return sumBy(labels, label => getPrintQuantity(label, copyCount));
}

export function getPrintQuantity({unitCount = 1}, copyCount) {
  return unitCount * copyCount;
}

export function assertLabelCount(job) {
  const labelCount = countLabels(job);
  if (labelCount > MAX_LABEL_COUNT) {
    throw createPrintError('TOO_MANY_LABELS', {
      labelCount,
      limit: MAX_LABEL_COUNT,
    });
  }
}
