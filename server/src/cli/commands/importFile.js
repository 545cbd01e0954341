import {readFile, stat} from 'node:fs/promises';
import {resolve} from 'node:path';
import {parseInput} from '@aisleworks/domain/common/errors.js';
import {MAX_IMPORT_BYTES} from '@aisleworks/domain/common/limits.js';
import {ENTITIES} from '@aisleworks/domain/features/exchange/entities.js';
import {
  getMediaType,
  importOptionsSchema,
} from '@aisleworks/domain/features/exchange/importOptions.js';
import {
  createImportError,
  formatRowError,
} from '@aisleworks/domain/features/exchange/messages.js';
import {z} from 'zod';
import {userRepository} from '../../modules/company/users/repository.js';
import {importFile} from '../../modules/exchange/imports/service.js';

const argumentsSchema = importOptionsSchema.extend({
  entity: z.enum(ENTITIES),
  file: z.string(),
  dryRun: z.boolean().optional(),
});

/** Returns the manager in whose name the import is recorded, working in the chosen warehouse. */
async function getImportingUser(db, {email, warehouse: name}) {
  const [manager] = await userRepository.findWhere(db, query =>
    query
      .where({
        role: 'manager',
        active: true,
        ...(email && {email: email.toLowerCase()}),
      })
      .whereNotNull('email')
      .orderBy('createdAt')
      .limit(1),
  );
  if (!manager) {
    throw new Error(
      `There is no active manager${email ? ` ${email}` : ''}. Run create-manager first.`,
    );
  }
  const warehouse = await db('warehouses')
    .where(name ? {name} : {id: manager.warehouseId})
    .first('id');
  if (!warehouse) {
    throw new Error(`There is no warehouse named ${name}.`);
  }
  return {...manager, warehouseId: warehouse.id};
}

function printResult(result, {dryRun}) {
  for (const {row, reason} of result.skippedRows) {
    console.log(`Skipped row ${row}: ${reason}`);
  }
  if (result.ignoredColumns.length > 0) {
    console.log(`Ignored columns: ${result.ignoredColumns.join(', ')}`);
  }
  if (result.ignoredSheets) {
    console.log(
      `Sheet: ${result.sheet}. Ignored sheets: ${result.ignoredSheets.join(', ')}`,
    );
  }
  if (result.imageRowCount) {
    console.log(`Rows with only an image: ${result.imageRowCount}`);
  }
  if (result.createdCustomerCount) {
    console.log(`New customers: ${result.createdCustomerCount}`);
  }
  console.log(
    `${result.createdCount} created, ${result.updatedCount} updated, ${result.unchangedCount} unchanged, ${result.skippedRows.length} skipped.${dryRun ? ' Dry run: nothing was saved.' : ''}`,
  );
}

export default {
  name: 'import',
  usage:
    'ENTITY FILE [--dry-run] [--warehouse NAME] [--email MANAGER] [--sheet NAME] [--map COLUMN=HEADER]... [--decimal-separator point|comma] [--date-order dayFirst|monthFirst]',
  options: {
    'dry-run': {type: 'boolean'},
    warehouse: {type: 'string'},
    email: {type: 'string'},
    sheet: {type: 'string'},
    map: {type: 'string', multiple: true, default: []},
    'decimal-separator': {type: 'string'},
    'date-order': {type: 'string'},
  },

  async run({db, values, positionals}) {
    const {entity, file, ...options} = parseInput(argumentsSchema, {
      entity: positionals[0],
      file: positionals[1],
      dryRun: values['dry-run'],
      sheet: values.sheet,
      decimalSeparator: values['decimal-separator'],
      dateOrder: values['date-order'],
      mapping: Object.fromEntries(
        values.map.map(pair => pair.split(/[=](.*)/)),
      ),
    });
    // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
    const path = resolve(process.env.INIT_CWD ?? '', file);
    if ((await stat(path)).size > MAX_IMPORT_BYTES) {
      throw createImportError('FILE_TOO_LARGE');
    }
    const user = await getImportingUser(db, values);
    const request = {
      entity,
      options,
      content: await readFile(path),
      mediaType: getMediaType(path),
    };
    try {
      printResult(await importFile(db, user, request), options);
    } catch (error) {
      if (error.code !== 'INVALID_IMPORT') {
        throw error;
      }
      throw new Error(
        [
          ...error.details.errors.map(formatRowError),
          'Nothing was imported.',
        ].join('\n'),
      );
    }
  },
};
