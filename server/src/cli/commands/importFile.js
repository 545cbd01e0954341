import {stat, writeFile} from 'node:fs/promises';
import {resolve} from 'node:path';
import {parseInput} from '@aisleworks/domain/common/errors.js';
import {MAX_IMPORT_BYTES} from '@aisleworks/domain/common/limits.js';
import {ENTITIES} from '@aisleworks/domain/features/exchange/entities.js';
import {
  getMediaType,
  IMPORT_CHOICES,
  importOptionsSchema,
} from '@aisleworks/domain/features/exchange/importOptions.js';
import {
  createImportError,
  formatRowError,
} from '@aisleworks/domain/features/exchange/messages.js';
import {
  camelCase,
  isNil,
  kebabCase,
  mapKeys,
  mapValues,
  omitBy,
  pickBy,
} from 'es-toolkit';
import {z} from 'zod';
import {userRepository} from '../../modules/company/users/repository.js';
import {runImport} from '../../modules/exchange/imports/runImport.js';

const argumentsSchema = importOptionsSchema.extend({
  entity: z.enum(ENTITIES),
  file: z.string(),
  dryRun: z.boolean().optional(),
  partial: z.boolean().optional(),
});

const CHOICES_BY_FLAG = mapKeys(IMPORT_CHOICES, (choices, name) =>
  kebabCase(name),
);

const parsePairs = pairs =>
  Object.fromEntries(pairs.map(pair => pair.split(/[=](.*)/)));

/** npm runs scripts in the project root and passes the caller's directory as INIT_CWD. */
const resolvePath = path => resolve(process.env.INIT_CWD ?? '', path);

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

function formatQuestion(name) {
  return `Choose with --${kebabCase(name)} ${IMPORT_CHOICES[name].join('|')}`;
}

function printPreview({sampleRows, orders = []}) {
  for (const {rowNumber, ...values} of sampleRows) {
    console.log(
      `Row ${rowNumber} as stored: ${JSON.stringify(omitBy(values, isNil))}`,
    );
  }
  for (const {number, partnerName, total} of orders) {
    console.log(`Order ${number}, ${partnerName}: ${total.toFixed(2)}`);
  }
}

function printResult(result, {dryRun}) {
  if (dryRun) {
    printPreview(result);
  }
  for (const {row, warning, rowCount} of result.warnings) {
    const otherRows = rowCount > 1 ? ` and ${rowCount - 1} more` : '';
    console.log(`Check row ${row}${otherRows}: ${warning}`);
  }
  for (const {row, reason} of result.refusedRows ?? []) {
    console.log(`Refused row ${row}: ${reason}`);
  }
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
  const figures = {
    'Rows with only an image': result.imageRowCount,
    'New customers': result.createdCustomerCount,
    'Refused rows': result.refusedRows?.length,
    Warehouse: result.warehouse?.name,
    'Total of the orders': result.orderTotal?.toFixed(2),
    'Stock value': result.stockValue?.toFixed(2),
  };
  for (const [label, value] of Object.entries(pickBy(figures, Boolean))) {
    console.log(`${label}: ${value}`);
  }
  result.questions.forEach(question => console.log(formatQuestion(question)));
  console.log(
    `${result.createdCount} created, ${result.updatedCount} updated, ${result.unchangedCount} unchanged, ${result.skippedRows.length} skipped.${dryRun ? ' Dry run: nothing was saved.' : ''}`,
  );
}

export default {
  name: 'import',
  usage: [
    'ENTITY FILE [--dry-run] [--partial [--refused-rows FILE]] [--warehouse NAME] [--email MANAGER] [--sheet NAME] [--header-row NUMBER] [--map COLUMN=HEADER]... [--set COLUMN=VALUE]...',
    ...Object.entries(CHOICES_BY_FLAG).map(
      ([flag, choices]) =>
        `[--${flag} ${choices.length > 2 ? 'NAME' : choices.join('|')}]`,
    ),
  ].join(' '),
  options: {
    'dry-run': {type: 'boolean'},
    partial: {type: 'boolean'},
    'refused-rows': {type: 'string'},
    warehouse: {type: 'string'},
    email: {type: 'string'},
    sheet: {type: 'string'},
    'header-row': {type: 'string'},
    map: {type: 'string', multiple: true, default: []},
    set: {type: 'string', multiple: true, default: []},
    ...mapValues(CHOICES_BY_FLAG, () => ({type: 'string'})),
  },

  async run({db, values, positionals}) {
    const {entity, file, ...options} = parseInput(argumentsSchema, {
      ...mapKeys(values, (value, flag) => camelCase(flag)),
      entity: positionals[0],
      file: positionals[1],
      mapping: parsePairs(values.map),
      fixedValues: parsePairs(values.set),
    });
    const path = resolvePath(file);
    const refusedPath =
      values['refused-rows'] && resolvePath(values['refused-rows']);
    if (refusedPath && (!options.partial || refusedPath === path)) {
      throw new Error(
        '--refused-rows needs --partial, and a file other than the imported one.',
      );
    }
    if ((await stat(path)).size > MAX_IMPORT_BYTES) {
      throw createImportError('FILE_TOO_LARGE');
    }
    const user = await getImportingUser(db, values);
    const request = {
      entity,
      options: {
        ...options,
        includeLayout: true,
        includeRefusedFile: Boolean(refusedPath),
      },
      path,
      mediaType: getMediaType(path),
    };
    try {
      const result = await runImport(db, user, request);
      printResult(result, options);
      if (refusedPath) {
        await writeFile(refusedPath, result.refusedFile);
      }
    } catch (error) {
      if (error.code !== 'INVALID_IMPORT') {
        throw error;
      }
      throw new Error(
        [
          ...error.details.errors.map(formatRowError),
          ...(error.details.questions ?? []).map(formatQuestion),
          'Nothing was imported.',
        ].join('\n'),
      );
    }
  },
};
