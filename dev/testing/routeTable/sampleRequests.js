import {isUndefined, mapValues, omitBy} from 'es-toolkit';
import {z} from 'zod';

/** Values for the fields whose rules JSON Schema does not express. `undefined` omits a field. */
const CONSTANT_VALUES = {
  barcodes: undefined,
  bookingId: undefined,
  quantities: undefined,
  serialItemId: undefined,
  checkpointIds: undefined,
  consumedLines: undefined,
  cursor: undefined,
  expected: undefined,
  expectedDates: undefined,
  mapping: undefined,
  rfidEpc: undefined,
  zone: undefined,
  grossPrice: undefined,
  packCost: undefined,
  packCount: undefined,
  packName: undefined,
  packPrice: undefined,
  purchasePackName: undefined,
  salesPackName: undefined,
  currency: 'USD',
  pin: '4827',
  exactNames: 'true',
  timeZone: 'UTC',
  through: '2020-01-31',
  firstCode: 'R-1',
  lastCode: 'R-3',
  limit: 100,
};

const LIST_FILTERS = [
  'active',
  'allWarehouses',
  'barcode',
  'category',
  'code',
  'columns',
  'countClass',
  'deleted',
  'dryRun',
  'exportId',
  'family',
  'format',
  'isCovered',
  'includeLayout',
  'isExported',
  'isHeld',
  'isPrioritized',
  'isShort',
  'kind',
  'overdue',
  'rentalType',
  'reviewed',
  'role',
  'search',
  'sku',
  'sourceId',
  'state',
  'status',
  'version',
  'totals',
  'tracking',
  'uncategorized',
];

let textCount = 0;

/** Returns a value that satisfies the JSON Schema `schema`, with optional fields, from `values` by name. */
function buildValue(schema, name, values) {
  if (name in values) {
    return values[name];
  }
  const [variant] = schema.anyOf ?? schema.oneOf ?? [];
  if (variant) {
    return buildValue(variant, name, values);
  }
  const builders = {
    object: () =>
      omitBy(
        mapValues(schema.properties ?? {}, (property, key) =>
          buildValue(property, key, values),
        ),
        isUndefined,
      ),
    array: () => [buildValue(schema.items, '', values)],
    boolean: () => name === 'active',
    integer: () => 1,
    number: () => 1,
    uuid: () => crypto.randomUUID(),
    date: () => new Date().toISOString().slice(0, 10),
    'date-time': () => new Date().toISOString(),
    string: () =>
      `text-${(textCount += 1)}${['email', 'to'].includes(name) ? '@aisleworks.test' : ''}`,
  };
  const build = builders[schema.format] ?? builders[[schema.type].flat()[0]];
  return schema.const ?? schema.enum?.[0] ?? build?.();
}

function convertSchema(schema) {
  return z.toJSONSchema(schema ?? z.object({}), {
    io: 'input',
    unrepresentable: 'any',
  });
}

const listVariants = schema => schema.oneOf?.flatMap(listVariants) ?? [schema];

/** Returns the field values that suit a route's path or a transaction's type. */
function selectValues({values}, subject) {
  return {
    ...CONSTANT_VALUES,
    ...values,
    itemIds: subject.startsWith('/planning/') ? values.itemIds : values.itemId,
    ...(/bom-revisions|work-orders|^output/.test(subject) && {
      itemId: values.productId,
    }),
    ...(/rental/.test(subject) && {
      itemId: values.rentalItemId,
      lotOrSerial: values.serial,
    }),
    ...(subject === '/invoices/:id/credit-notes' && {lines: []}),
    // Its first sort is by a cost, which a supervisor may not see.
    ...(subject === '/item-classes' && {sort: undefined}),
    ...(subject === '/pallets/:code' && {code: values.palletCode}),
    ...(subject !== 'palletMove' && {palletCode: undefined}),
    ...(subject === 'adjust' && {fromBinId: undefined, unitCost: undefined}),
  };
}

/** Returns one valid transaction per variant of the body of `route`, on the sample `records`. */
export function buildTransactions(route, records) {
  return listVariants(convertSchema(route.schema.body)).map(variant => {
    const {type, refType} = variant.properties;
    return buildValue(variant, '', {
      ...selectValues(records, type.const),
      refId: records.refIds[type.const] ?? records.refIds[refType?.const],
    });
  });
}

/** Returns a valid `{params, query, body}` for `route` that names the sample `records` wherever it can. */
export function buildRequest({method, path, schema = {}}, records) {
  const values = selectValues(records, path);
  const buildPart = (partSchema, overrides) =>
    buildValue(convertSchema(partSchema), '', {...values, ...overrides});
  const getRecordId = recordPath =>
    records.ids[recordPath] ?? records.ids[path.split('/')[1]];
  return {
    params: buildPart(schema.params, {id: getRecordId(path)}),
    query: buildPart(schema.querystring, {
      ...Object.fromEntries(LIST_FILTERS.map(name => [name])),
      ids: getRecordId(path.replace(/\/[^/]+$/, '/:id$&')),
    }),
    body:
      method === 'GET'
        ? undefined
        : buildPart(schema.body, {number: undefined, externalId: undefined}),
  };
}

/** Returns the names of the fields that a part of a request accepts, including omitted ones. */
export function listFieldNames(partSchema) {
  return Object.keys(convertSchema(partSchema).properties ?? {});
}

export function sendRouteRequest(
  client,
  {method, path},
  {params, query, body, headers},
) {
  const url = path.replace(/:(\w+)/g, (match, name) =>
    encodeURIComponent(params[name]),
  );
  return client.request(
    method,
    `${url}?${new URLSearchParams(query)}`,
    body,
    headers,
  );
}
