import {parseAisleName} from '@aisleworks/domain/features/warehouses/binCodes.js';
import {binInputSchema} from '@aisleworks/domain/features/warehouses/warehouses.js';
import {BIN_USAGES} from '@aisleworks/domain/ledger/bins.js';
import {binRepository} from '../../../warehouses/bins/repository.js';
import {buildBin} from '../../../warehouses/bins/service.js';
import {createBarcodeCheck} from '../barcodeChecks.js';
import {matchSpelling} from '../changes.js';
import {createCodeMatcher} from '../codedRecords.js';
import {planRecords} from '../planRecords.js';
import {listCodeKeys} from '../references.js';

export function planBins(rows, context) {
  const {db, report} = context;
  const {warehouseId} = context.user;
  const matchRows = createCodeMatcher(report, 'code', 'bin code');

  return planRecords(rows, context, {
    repository: binRepository,
    isInsertOnly: true,
    checkRevisions: createBarcodeCheck(context),

    async prepareBatch(batch) {
      const bins = await binRepository.findWhere(db, query =>
        query
          .where({warehouseId})
          .whereIn('codeKey', listCodeKeys(batch, 'code')),
      );
      return matchRows(bins, (row, before) => {
        const values = report.parseInput(row, binInputSchema, {
          warehouseId,
          code: before?.code ?? row.code,
          barcode: row.barcode ?? undefined,
          aisle: row.aisle && (parseAisleName(row.aisle) ?? row.aisle),
          position: row.position,
          usage: matchSpelling(row.usage, BIN_USAGES),
        });
        return values && !before ? buildBin(values) : values;
      });
    },
  });
}
