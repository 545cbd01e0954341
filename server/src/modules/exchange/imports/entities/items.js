import {parseBarcodeList} from '@aisleworks/domain/features/exchange/barcodeList.js';
import {createImportError} from '@aisleworks/domain/features/exchange/messages.js';
import {
  itemInputSchema,
  itemRecord,
} from '@aisleworks/domain/features/items/items.js';
import {itemRepository} from '../../../items/repository.js';
import {
  buildItem,
  createItemError,
  LEDGER_LOCKED_FIELDS,
} from '../../../items/service.js';
import {findItemIdsWithHistory} from '../../../ledger/queries/itemHistory.js';
import {supplierRepository} from '../../../partners/repository.js';
import {createBarcodeCheck} from '../barcodeChecks.js';
import {matchSpelling, pickChanges, readFieldColumns} from '../changes.js';
import {createCodeMatcher} from '../codedRecords.js';
import {loadPartnerResolver} from '../partnerReferences.js';
import {planRecords} from '../planRecords.js';
import {listCodeKeys} from '../references.js';

const findLockedField = changes =>
  LEDGER_LOCKED_FIELDS.find(field => field in changes);

/** A field that every item has keeps its stored or default value when the cell is empty. */
function buildInput(row, before) {
  return Object.assign(readFieldColumns(itemRecord, row), {
    sku: before?.sku ?? row.sku,
    name: row.name ?? before?.name,
    barcode: row.barcode ?? undefined,
    barcodes:
      row.extraBarcodes === undefined
        ? undefined
        : parseBarcodeList(row.extraBarcodes ?? ''),

    uom: matchSpelling(row.uom, before ? [before.uom] : []),
    tracking: row.tracking?.toLowerCase(),
  });
}

async function checkLockedFields({db, report}, revisions) {
  const affectedRevisions = revisions.filter(
    ({before, changes}) => before && findLockedField(changes),
  );
  const lockedIds = await findItemIdsWithHistory(
    db,
    affectedRevisions.map(({before}) => before),
  );
  for (const {row, before, changes} of affectedRevisions) {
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
      const affectedWrites = writes.filter(
        write => write.version && findLockedField(write),
      );
      if ((await findItemIdsWithHistory(trx, affectedWrites)).size > 0) {
        throw createImportError('IMPORT_CONFLICT');
      }
    },
  });
}
