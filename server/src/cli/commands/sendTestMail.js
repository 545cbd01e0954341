import {createMailer, TEST_MESSAGE} from '../../mailer.js';

export default {
  name: 'send-test-mail',
  usage: '[--email E]',
  options: {email: {type: 'string'}},

  async run({config, values, positionals}) {
    const recipient = values.email ?? positionals[0] ?? config.MAIL_FROM;
    await createMailer(config).sendMail({...TEST_MESSAGE, to: recipient});
    console.log(`The SMTP server accepted a message for ${recipient}.`);
  },
};
