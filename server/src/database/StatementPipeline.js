/** Queued writes are sent once they have this many characters, and a packet takes no more after that. */
const PACKET_LENGTH = 100_000;

/**
 * Sends the statements of one transaction in order, several per round trip: the writes that were queued,
 * followed by the statements that are awaited in the same tick. Only one packet is in flight, and
 * MySQL skips the rest of a packet after an error, so nothing runs after a deadlock has ended the transaction.
 */
export default class StatementPipeline {
  statements = [];
  queuedLength = 0;
  /** The promise of the packet in flight. */
  roundTrip = null;
  isScheduled = false;
  /** Set when a write has not run, or the transaction has ended. Every later statement fails with it. */
  failure = null;

  constructor(connection) {
    this.connection = connection;
  }

  /** mysql2's callback API, through which knex uses the pipeline as its connection. */
  query({sql, ...options}, values, callback) {
    const isEmpty = Object.keys(options).length === 0;
    this.runStatement(sql, values, callback, isEmpty ? null : options);
  }

  runStatement(sql, values, callback, options) {
    if (this.failure) {
      callback(this.failure);
      return;
    }
    this.appendStatement(sql, values, callback, options);
    this.schedulePacket();
  }

  /** Waits only for a packet in flight when the next is full, so that one is built while the other runs. */
  async queueWrite(sql, values) {
    if (!this.failure) {
      this.appendStatement(sql, values);
    }
    while (this.queuedLength >= PACKET_LENGTH) {
      this.sendPacket();
      await (this.queuedLength >= PACKET_LENGTH && this.roundTrip);
    }
    if (this.failure) {
      throw this.failure;
    }
  }

  /** Resolves with the connection when every queued statement has run. */
  async drainStatements() {
    while (this.roundTrip || this.statements.length > 0) {
      this.sendPacket();
      await this.roundTrip;
    }
    if (this.failure) {
      throw this.failure;
    }
    return this.connection;
  }

  /** Fails the unsent statements, and all later ones, with `error`. */
  abortStatements(error) {
    this.failure ??= error;
    this.queuedLength = 0;
    this.statements.splice(0).forEach(({callback}) => callback?.(error));
  }

  appendStatement(sql, values, callback, options) {
    const text = this.connection.format(sql, values);
    this.statements.push({text, callback, options});
    this.queuedLength += text.length;
  }

  /** Sends a packet once the pending promise reactions, which may add statements, have run. */
  schedulePacket() {
    if (!this.isScheduled) {
      this.isScheduled = true;
      queueMicrotask(() =>
        process.nextTick(() => {
          this.isScheduled = false;
          if (this.statements.some(({callback}) => callback)) {
            this.sendPacket();
          }
        }),
      );
    }
  }

  /** Driver options apply to a whole packet, so a statement that has them is sent alone. */
  takePacket() {
    const {statements} = this;
    let count = 1;
    let {length} = statements[0].text;
    while (
      count < statements.length &&
      length < PACKET_LENGTH &&
      !statements[0].options &&
      !statements[count].options
    ) {
      length += statements[count].text.length;
      count += 1;
    }
    this.queuedLength -= length;
    return statements.splice(0, count);
  }

  sendPacket() {
    if (this.roundTrip || this.statements.length === 0) {
      return;
    }
    const packet = this.takePacket();
    const sql = packet.map(({text}) => text).join(';\n');
    this.roundTrip = new Promise(resolve => {
      let resultCount = 0;
      this.connection
        .query({...packet[0].options, sql}, (error, rows, fields) =>
          resolve({error, rows, fields, resultCount}),
        )
        // A closed connection returns no query.
        ?.on('fields', () => (resultCount += 1));
    }).then(response => {
      this.roundTrip = null;
      this.settlePacket(packet, response);
      this.schedulePacket();
    });
  }

  settlePacket(packet, {error, rows, fields, resultCount}) {
    if (error) {
      // A caller can handle the error of the last statement, unless that ended the transaction.
      if (
        resultCount < packet.length - 1 ||
        !packet.at(-1).callback ||
        error.code === 'ER_LOCK_DEADLOCK'
      ) {
        this.abortStatements(error);
      }
      packet.forEach(({callback}) => callback?.(error));
    } else if (packet.length === 1) {
      packet[0].callback?.(null, rows, fields);
    } else {
      packet.forEach(({callback}, index) =>
        callback?.(null, rows[index], fields[index]),
      );
    }
  }
}
