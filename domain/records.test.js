import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {defineRecord} from './common/defineRecord.js';
import {itemRecord} from './features/items/items.js';
import {getReplicaFormatVersion} from './records.js';

const addField = (name, field) =>
  defineRecord({...itemRecord, fields: {...itemRecord.fields, [name]: field}});

test('the replica format version changes with a replicated field, and with no other', () => {
  const version = getReplicaFormatVersion([itemRecord]);

  assert.notEqual(
    getReplicaFormatVersion([addField('colour', {replica: true})]),
    version,
  );
  assert.equal(
    getReplicaFormatVersion([addField('colour', {replica: false})]),
    version,
  );
});

test('a field of a replicated record must say whether devices hold it, and a restricted one cannot be held', () => {
  assert.throws(() => addField('colour', {}), /items\.colour/);
  assert.throws(
    () => addField('margin', {replica: true, permission: 'viewCosts'}),
    /items\.margin/,
  );
});

test('every input field of an item has a label', () => {
  const {fields: labels} = JSON.parse(
    readFileSync(new URL('../src/locales/en/common.json', import.meta.url)),
  );
  const names = Object.keys(itemRecord.inputSchema.shape).filter(
    name => !itemRecord.fields[name].child,
  );

  assert.deepEqual(
    names.filter(name => !labels[name.replace(/Id$/, 'Name')]),
    [],
  );
});
