import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sumBy} from 'es-toolkit';
import fc from 'fast-check';
import {
  addCreditableAmounts,
  assertCreditable,
  buildCreditNote,
  buildFullCredit,
  matchReturnedLines,
} from './creditNotes.js';
import {calculateInvoiceAmounts, INVOICE_AMOUNT_FIELDS} from './invoices.js';

const TAX_RATES = [
  {taxCodeId: 'a', ratePct: 8.25},
  {taxCodeId: 'b', ratePct: 21},
];

const drawInteger = (min, max) => fc.integer({min, max});
const getCents = amount => Math.round(amount * 100);

const documentArbitrary = fc.record({
  discountPct: fc.constantFrom(0, 12.5, 33.33),
  freightAmount: fc.constantFrom(0, 9.99),
  taxCodeId: fc.constantFrom(null, 'a'),
  lines: fc.array(
    fc.record({
      itemId: fc.constantFrom('x', 'y'),
      qty: drawInteger(1, 7),
      unitPrice: drawInteger(0, 50_000).map(value => value / 10_000),
      taxCodeId: fc.constantFrom(null, 'a', 'b'),
    }),
    {minLength: 1, maxLength: 4},
  ),
});
const stepArbitrary = fc.record({
  isReturn: fc.boolean(),
  index: fc.nat(),
  value: drawInteger(1, 4),
});

test('returns and allowances never exceed an invoice, and with a full credit add up to it', () => {
  fc.assert(
    fc.property(
      documentArbitrary,
      fc.array(stepArbitrary),
      (document, steps) => {
        const storedInvoice = calculateInvoiceAmounts({
          ...document,
          taxRates: TAX_RATES,
          lines: document.lines.map((line, id) => ({...line, id})),
        });
        const notes = [];
        const sumCents = field => sumBy(notes, note => getCents(note[field]));
        for (const {isReturn, index, value} of steps) {
          const invoice = addCreditableAmounts(storedInvoice, notes);
          const {id, itemId, creditableAmount} =
            invoice.lines[index % invoice.lines.length];
          const lines = isReturn
            ? matchReturnedLines(invoice, [{itemId, qty: value}])
            : [{id, amount: Math.min(creditableAmount, (value * 37) / 100)}];
          notes.push(buildCreditNote(invoice, notes, {lines}));
        }
        const invoice = addCreditableAmounts(storedInvoice, notes);
        if (invoice.creditableTotal > 0) {
          assertCreditable(invoice, buildFullCredit(invoice));
          notes.push(buildCreditNote(invoice, notes, buildFullCredit(invoice)));
        }

        for (const field of INVOICE_AMOUNT_FIELDS) {
          assert.ok(
            notes.every(note => note[field] >= 0),
            field,
          );
          assert.equal(sumCents(field), getCents(storedInvoice[field]), field);
        }
      },
    ),
    {seed: 20, numRuns: 500},
  );
});
