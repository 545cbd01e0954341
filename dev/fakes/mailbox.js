import {EventEmitter, on, once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

const MESSAGE_TIMEOUT_MS = 20_000;

/** Starts a loopback SMTP server that keeps its messages in memory and emits `message`. */
export async function startMailbox() {
  const events = new EventEmitter();
  const messages = [];
  const deferredConfirmations = [];

  async function storeMessage(stream, session) {
    const {subject, text, attachments} = await simpleParser(stream);
    const to = session.envelope.rcptTo[0].address;
    const message = {
      to,
      subject,
      text,
      attachments,
      code: /code is (\d{8})/.exec(text)?.[1],
      receivedAt: new Date(),
    };
    messages.push(message);
    events.emit('message', message);
    await deferredConfirmations.shift();
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, done) =>
      storeMessage(stream, session).then(() => done(), done),
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    messages,
    events,

    /** Stores the next message, but answers its sender only when the returned function is called. */
    deferNextConfirmation() {
      let confirmMessage;
      deferredConfirmations.push(
        new Promise(resolve => (confirmMessage = resolve)),
      );
      return confirmMessage;
    },

    /** Resolves with the next message to `address`. Call it before the action that sends the message. */
    async waitForMessage(address) {
      for await (const [message] of on(events, 'message', {
        signal: AbortSignal.timeout(MESSAGE_TIMEOUT_MS),
      })) {
        if (message.to === address) {
          return message;
        }
      }
    },

    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
