const SMTP_TIMEOUT_MS = 10_000;

/** Returns `{sendMail(message)}`. nodemailer is loaded with the first message. */
export function createMailer({SMTP_URL, MAIL_FROM}) {
  const url = new URL(SMTP_URL);
  for (const option of [
    'connectionTimeout',
    'greetingTimeout',
    'socketTimeout',
  ]) {
    url.searchParams.set(
      option,
      url.searchParams.get(option) ?? SMTP_TIMEOUT_MS,
    );
  }
  return {
    async sendMail(message) {
      const {createTransport} = await import('nodemailer');
      return createTransport(url.href, {from: MAIL_FROM}).sendMail(message);
    },
  };
}
