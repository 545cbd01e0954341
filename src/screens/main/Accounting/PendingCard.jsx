import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import Card from '../../../components/base/Card.jsx';
import Notice from '../../../components/base/Notice.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import useSession from '../../../hooks/session/useSession.js';
import {formatDate, formatQty} from '../../../utils/format.js';
import NewExportDialog from './NewExportDialog.jsx';
import StatementDialog from './StatementDialog.jsx';

/** What is left to export of one family. After an upgrade, the statement has to come first. */
export default function PendingCard({pending}) {
  const {t} = useTranslation('accounting');
  const formatAmount = useMoneyFormatter();
  const {isOnline} = useSession();
  const [dialog, setDialog] = useState(null);
  const {family, documentCount, total, from} = pending;
  const needsStatement = pending.needsStatement && documentCount > 0;
  const buttonProps = {
    isCompact: true,
    disabled: !isOnline || documentCount === 0,
  };
  const dialogProps = {pending, onClose: () => setDialog(null)};
  return (
    <>
      <Card
        title={t(`families.${family}.title`)}
        subtitle={from ? t('since', {date: formatDate(from)}) : t('upToDate')}
        actions={
          <>
            {!needsStatement && (
              <AppButton
                {...buttonProps}
                icon="file-export-outline"
                label={t(`families.${family}.export`)}
                onPress={() => setDialog('export')}
              />
            )}
            <AppButton
              {...buttonProps}
              variant={needsStatement ? 'primary' : 'outline'}
              label={t('statement.button')}
              onPress={() => setDialog('statement')}
            />
          </>
        }>
        <QuantityStrip
          values={[
            [t('waiting'), formatQty(documentCount)],
            [t(`families.${family}.total`), formatAmount(total)],
          ]}
        />
        {needsStatement && (
          <Notice tone="warning" message={t('statement.required')} />
        )}
      </Card>
      {dialog === 'export' && <NewExportDialog {...dialogProps} />}
      {dialog === 'statement' && <StatementDialog {...dialogProps} />}
    </>
  );
}
