import {
  parseBarcodeList,
  parsePackList,
} from '@aisleworks/domain/features/exchange/barcodeList.js';
import {createImportError} from '@aisleworks/domain/features/exchange/messages.js';
import {
  assertItemKindValid,
  resolveItemPacks,
} from '@aisleworks/domain/features/items/itemRules.js';
import {
  itemInputSchema,
  itemRecord,
} from '@aisleworks/domain/features/items/items.js';
import {itemRepository} from '../../../items/repository.js';
import {buildItem, findLockedFieldErrors} from '../../../items/service.js';
import {sortByItemActivity} from '../../../ledger/queries/sortByItemActivity.js';
import {supplierRepository} from '../../../partners/repository.js';
import {createBarcodeCheck} from '../barcodeChecks.js';
import {matchSpelling, pickChanges, readFieldColumns} from '../changes.js';
import {createCodeMatcher} from '../codedRecords.js';
import {loadPartnerResolver} from '../partnerReferences.js';
import {planRecords} from '../planRecords.js';
import {listCodeKeys, loadPricingReader} from '../references.js';

/** A field that every item has keeps its stored or default value when the cell is empty. */
function buildInput(row, before) {
  const input = Object.assign(readFieldColumns(itemRecord, row), {
    sku: before?.sku ?? row.sku,
    name: row.name ?? before?.name,
    barcode: row.barcode ?? undefined,
    barcodes:
      row.extraBarcodes === undefined
        ? undefined
        : parseBarcodeList(row.extraBarcodes ?? ''),

    uom: matchSpelling(row.uom, before ? [before.uom] : []),
    tracking: row.tracking?.toLowerCase(),
    kind: row.kind?.toLowerCase(),
    packs: row.packs === undefined ? undefined : parsePackList(row.packs ?? ''),
  });
  return pickChanges(undefined, input);
}

function applyItemRules(values, before) {
  const item = before ? {...before, ...values} : values;
  assertItemKindValid(item);
  return resolveItemPacks(item, before);
}

async function checkLockedFields({db, report}, revisions) {
  const updates = revisions.filter(({before}) => before);
  const errorsByItemId = await findLockedFieldErrors(db, updates);
  for (const {row, before} of updates) {
    const error = errorsByItemId.get(before.id);
    if (error) {
      report.addError(row, error.details.field, error.message);
    }
  }
}

export async function planItems(rows, context) {
  const {db, report} = context;
  const readPricing = await loadPricingReader(context);
  const matchRows = createCodeMatcher(report, 'sku', 'SKU');
  const checkBarcodes = createBarcodeCheck(context);

  return planRecords(rows, context, {
    repository: itemRepository,
    uniqueField: 'rfidEpc',
    isInsertOnly: true,
    sortUpdates: updates => sortByItemActivity(db, updates, ({id}) => id),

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
        if (values) {
          Object.assign(
            values,
            readPricing(row),
            report.captureError(row, undefined, () =>
              applyItemRules(values, before),
            ),
          );
        }
        if (values && supplier !== undefined) {
          values.supplierId = supplier?.id ?? null;
          values.supplierName = supplier?.name ?? null;
        }
        return values && !before ? buildItem(values) : values;
      });
    },

    async checkRevisions(revisions) {
      await checkBarcodes(revisions);
      await checkLockedFields(context, revisions);
    },

    async verifyWrites(trx, writes) {
      const updates = writes
        .filter(write => write.version)
        .map(write => ({before: write, changes: write}));
      if ((await findLockedFieldErrors(trx, updates)).size > 0) {
        throw createImportError('IMPORT_CONFLICT');
      }
    },
  });
}
