import {useState} from 'react';
import AppText from '../../../src/components/base/AppText.jsx';
import Card from '../../../src/components/base/Card.jsx';
import i18n from '../../../src/locales/i18n.js';
import {formatTimestamp, joinDetails} from '../../../src/utils/format.js';
import ValueRow from './ValueRow.jsx';

export default function SignInTab({status: {logins, messages}}) {
  const [copiedValue, setCopiedValue] = useState(null);
  const getCopyProps = value => ({
    value,
    icon: value === copiedValue ? 'check' : 'content-copy',
    async onPress() {
      await navigator.clipboard.writeText(value);
      setCopiedValue(value);
    },
  });
  return (
    <>
      <Card
        title="Mail"
        subtitle={messages.length > 0 && 'Press a code to copy it.'}>
        {messages.length === 0 && (
          <AppText>
            Sign in with a test login, and its code appears here.
          </AppText>
        )}
        {messages.map(({to, subject, code, receivedAt}, index) => (
          <ValueRow
            key={to + receivedAt}
            variant={code && index === 0 ? 'title' : 'body'}
            description={joinDetails(to, formatTimestamp(receivedAt))}
            {...getCopyProps(code ?? subject)}
          />
        ))}
      </Card>
      <Card title="Test logins" subtitle="Press an address to copy it.">
        {logins.map(({role, email}) => (
          <ValueRow
            key={role}
            description={i18n.t(`roles.${role}`)}
            {...getCopyProps(email)}
          />
        ))}
      </Card>
    </>
  );
}
