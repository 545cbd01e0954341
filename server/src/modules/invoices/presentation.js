import {createRecordSchema, idField} from '@aisleworks/domain/common/fields.js';
import {addCreditableAmounts} from '@aisleworks/domain/features/invoices/creditNotes.js';
import {
  applyKindSign,
  INVOICE_AMOUNT_FIELDS,
  INVOICE_KINDS,
} from '@aisleworks/domain/features/invoices/invoices.js';
import {mapValues, pick, sortBy} from 'es-toolkit';
import {z} from 'zod';
import {findCreditNotesByInvoiceId} from './repository.js';

const CREDIT_NOTE_LINK_SHAPE = {
  id: idField,
  number: z.string(),
  invoiceDate: z.iso.date(),
  grandTotal: z.number().describe('total + freightAmount + taxAmount'),
};

export const invoiceSchema = createRecordSchema(
  z.object(CREDIT_NOTE_LINK_SHAPE),
  {
    kind: z.enum(INVOICE_KINDS),
    customerId: idField,
    customerName: z.string(),
    sourceType: z.string().nullable(),
    sourceId: idField.nullable(),
    sourceNumber: z.string().nullable(),
    creditedInvoiceId: idField.nullable(),
    occurredOn: z.iso.date(),
    dueDate: z.iso.date().nullable(),
    periodStart: z.iso.date().nullable(),
    periodEnd: z.iso.date().nullable(),
    total: z.number().describe('The lines less the discount'),
    freightAmount: z.number(),
    taxAmount: z.number(),
    exportId: idField.nullable(),
    creditableTotal: z.number().optional(),
    creditableFreight: z.number().optional(),
    creditNotes: z.array(z.object(CREDIT_NOTE_LINK_SHAPE)),
    lines: z.array(
      z.looseObject({
        id: idField,
        itemId: idField.nullable(),
        description: z.string(),
        qty: z.number(),
        unitPrice: z.number(),
        netAmount: z.number().describe('The line’s share of total'),
        creditableQty: z.number().optional(),
        creditableAmount: z.number().optional(),
      }),
    ),
  },
);

/** Adds each invoice's credit notes, and what is left to credit. */
export async function presentInvoices(db, invoices) {
  const notesByInvoiceId = await findCreditNotesByInvoiceId(db, invoices);
  return invoices.map(invoice => {
    const notes = notesByInvoiceId[invoice.id] ?? [];
    return {
      ...(invoice.kind === 'invoice'
        ? addCreditableAmounts(invoice, notes)
        : invoice),
      creditNotes: sortBy(notes, ['createdAt', 'number']).map(note =>
        pick(note, Object.keys(CREDIT_NOTE_LINK_SHAPE)),
      ),
    };
  });
}

/** Makes a credit note's amounts negative, so that a spreadsheet's columns add up. */
export function applyAmountSigns(invoice) {
  return {
    ...invoice,
    ...mapValues(pick(invoice, INVOICE_AMOUNT_FIELDS), amount =>
      applyKindSign(invoice, amount),
    ),
  };
}
