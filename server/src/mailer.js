import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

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
  return nodemailer.createTransport(url.href, {from: MAIL_FROM});
}
