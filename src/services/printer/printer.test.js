import assert from 'node:assert/strict';
import {createConnection} from 'node:net';
import {after, beforeEach, test} from 'node:test';
import {noop, range} from 'es-toolkit';
import {startFakePrinter} from '../../../dev/fakes/fakePrinter.js';
import {sendToPrinter} from './printer.js';

const FORMAT = '^XA^FDCrème^FS^XZ\n';
const UNREACHABLE_ERROR = {code: 'PRINTER_UNREACHABLE'};

const printer = await startFakePrinter();
beforeEach(() => printer.setMode('accept'));
after(() => printer.close());

test('a long job arrives complete, in order and as UTF-8', async () => {
  const formats = range(2000).map(index => `^XA^FDÖ-${index}^FS^XZ\n`);

  await sendToPrinter(createConnection, printer.address, formats);

  const labels = await printer.takeLabels(formats.length);
  assert.deepEqual(
    labels.map(label => label.zpl),
    formats,
  );
});

for (const mode of ['refuse', 'hang']) {
  test(`a printer in mode ${mode} is unreachable, and a retry prints once`, async t => {
    const createSocket = t.mock.fn(createConnection);
    await printer.setMode(mode);

    await assert.rejects(
      sendToPrinter(createSocket, printer.address, [FORMAT]),
      UNREACHABLE_ERROR,
    );

    assert.ok(createSocket.mock.calls[0].result.destroyed);
    await printer.setMode('accept');
    await sendToPrinter(createSocket, printer.address, [FORMAT]);
    assert.equal((await printer.takeLabels(1))[0].zpl, FORMAT);
    assert.deepEqual(printer.labels, []);
  });
}

test('a write that never completes fails at 5 s', async t => {
  t.mock.timers.enable({apis: ['setTimeout']});
  const socket = {on: noop, write: noop, destroy: t.mock.fn()};
  const createSocket = t.mock.fn(() => socket);
  const result = sendToPrinter(createSocket, printer.address, [FORMAT]);
  const [options, onConnect] = createSocket.mock.calls[0].arguments;

  t.mock.timers.tick(4999);
  onConnect();
  assert.equal(socket.destroy.mock.callCount(), 0);
  t.mock.timers.tick(1);

  await assert.rejects(result, UNREACHABLE_ERROR);
  assert.equal(options.connectTimeout, 5000);
});
