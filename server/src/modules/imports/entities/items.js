import {parseBarcodeList} from '@aisleworks/domain/exchange/barcodeList.js';
import {createImportError} from '@aisleworks/domain/exchange/messages.js';
import {itemInputSchema} from '@aisleworks/domain/masterData/schemas.js';
import {queryInChunks} from '../../../database/bulk.js';
import {itemRepository} from '../../items/repository.js';
import {
  buildItem,
  createItemError,
  LEDGER_LOCKED_FIELDS,
} from '../../items/service.js';
import {supplierRepository} from '../../partners/repository.js';
import {createBarcodeCheck} from '../barcodeChecks.js';
import {matchSpelling, pickChanges} from '../changes.js';
import {createCodeMatcher} from '../codedRecords.js';
import {loadPartnerResolver} from '../partnerReferences.js';
import {planRecords} from '../planRecords.js';
import {listCodeKeys} from '../references.js';

const findLockedField = changes =>
  LEDGER_LOCKED_FIELDS.find(field => field in changes);

async function findIdsWithHistory(db, items) {
  return new Set(
    await queryInChunks(
      items.map(item => item.id),
      ids =>
        db('ledger_entries').distinct().whereIn('itemId', ids).pluck('itemId'),
    ),
  );
}

/** A field that every item has keeps its stored or default value when the cell is empty. */
function buildInput(row, before) {
  return {
    sku: before?.sku ?? row.sku,
    name: row.name ?? before?.name,
    barcode: row.barcode ?? undefined,
    barcodes:
      row.extraBarcodes === undefined
        ? undefined
        : parseBarcodeList(row.extraBarcodes ?? ''),
    rfidEpc: row.rfidEpc,
    uom: matchSpelling(row.uom, before ? [before.uom] : []),
    tracking: row.tracking?.toLowerCase(),
    reorderPoint: row.reorderPoint ?? undefined,
    unitCost: row.unitCost ?? undefined,
    unitPrice: row.unitPrice ?? undefined,
    leadTimeDays: row.leadTimeDays ?? undefined,
  };
}

async function checkLockedFields({db, report}, revisions) {
  const affected = revisions.filter(
    ({before, changes}) => before && findLockedField(changes),
  );
  const lockedIds = await findIdsWithHistory(
    db,
    affected.map(({before}) => before),
  );
  for (const {row, before, changes} of affected) {
    if (lockedIds.has(before.id)) {
      const {message} = createItemError('ITEM_HAS_HISTORY', before);
      report.addError(row, findLockedField(changes), message);
    }
  }
}

export function planItems(rows, context) {
  const {db, report} = context;
  const matchRows = createCodeMatcher(report, 'sku', 'SKU');
  const checkBarcodes = createBarcodeCheck(context);

  return planRecords(rows, context, {
    repository: itemRepository,
    uniqueField: 'rfidEpc',

    async prepareBatch(batch) {
      const items = await itemRepository.findByColumn(
        db,
        'skuKey',
        listCodeKeys(batch, 'sku'),
      );
      const resolveSupplier = await loadPartnerResolver(
        context,
        supplierRepository,
        batch,
      );
      return matchRows(items, (row, before) => {
        const supplier = resolveSupplier(row, before);
        const values = report.parseInput(
          row,
          itemInputSchema,
          buildInput(row, before),
        );
        if (values && supplier !== undefined) {
          values.supplierId = supplier?.id ?? null;
          values.supplierName = supplier?.name ?? null;
        }
        return values && !before
          ? buildItem(pickChanges(undefined, values))
          : values;
      });
    },

    async checkRevisions(revisions) {
      await checkBarcodes(revisions);
      await checkLockedFields(context, revisions);
    },

    async verifyWrites(trx, writes) {
      const affected = writes.filter(
        write => write.version && findLockedField(write),
      );
      if ((await findIdsWithHistory(trx, affected)).size > 0) {
        throw createImportError('IMPORT_CONFLICT');
      }
    },
  });
}
