import {quantityField} from '@aisleworks/domain/common/fields.js';
import {getQtyToMake} from '@aisleworks/domain/features/production/workOrders.js';
import {SYSTEM_BIN_CODES} from '@aisleworks/domain/ledger/bins.js';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import FormDialog from '../../../components/form/FormDialog.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import ConsumedLines from './ConsumedLines.jsx';
import useOutputReport from './useOutputReport.js';

/** Reports the output of a simple build, and completes `order` with its last unit. */
export default function BuildDialog({order, onClose}) {
  const {t} = useTranslation('production');
  const reportOutput = useOutputReport(order);
  const remainingQty = getQtyToMake(order);
  const schema = z.object({qty: quantityField.max(remainingQty)});
  const buildReport = ({qty}) => ({
    lines: [{itemId: order.itemId, qty}],
    completesStage: qty === remainingQty,
  });

  function submitBuild(values) {
    const report = buildReport(values);
    return reportOutput(
      report,
      t(`${report.completesStage ? 'complete' : 'output'}.confirmed`, {
        number: order.number,
      }),
    );
  }

  return (
    <FormDialog
      title={t('build.title', {name: order.itemName})}
      schema={schema}
      initialValues={{qty: remainingQty}}
      submitLabel={t('build.confirm')}
      onSubmit={submitBuild}
      onClose={onClose}>
      {({values, status, requestSubmit}) => (
        <>
          <NumberField
            name="qty"
            label={t('build.qty')}
            hint={t(
              values.qty === remainingQty
                ? 'build.completes'
                : 'build.staysOpen',
              {code: SYSTEM_BIN_CODES.receiving},
            )}
            onSubmitEditing={requestSubmit}
          />
          {schema.safeParse(values).success && !status && (
            <ConsumedLines order={order} report={buildReport(values)} />
          )}
        </>
      )}
    </FormDialog>
  );
}
