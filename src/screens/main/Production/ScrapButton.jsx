import {scrapLineSchema} from '@aisleworks/domain/features/production/scrap.js';
import {useTranslation} from 'react-i18next';
import DialogButton from '../../../components/base/DialogButton.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import ReasonFields from '../../../components/form/ReasonFields.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {joinDetails} from '../../../utils/format.js';
import {getLineItem} from './getLineItem.js';
import useOutputReport from './useOutputReport.js';

export default function ScrapButton({order}) {
  const {t} = useTranslation('production');
  const {state} = useWarehouse();
  const reportOutput = useOutputReport(order);

  function buildOption(line) {
    const {name, sku} = getLineItem(state, line);
    return {
      value: line.itemId,
      label: name,
      description: joinDetails(
        sku,
        t(line === order ? 'scrap.product' : 'scrap.component'),
      ),
    };
  }

  return (
    <DialogButton
      isCompact
      variant="outline"
      icon="delete-variant"
      label={t('scrap.title')}
      renderDialog={onClose => (
        <FormDialog
          title={t('scrap.title')}
          schema={scrapLineSchema}
          initialValues={{itemId: order.itemId, qty: 1, reason: ''}}
          submitLabel={t('scrap.confirm')}
          onSubmit={line =>
            reportOutput({scrapLines: [line]}, t('scrap.confirmed'))
          }
          onClose={onClose}>
          {form => (
            <>
              <SelectField
                name="itemId"
                label={t('scrap.item')}
                options={[order, ...order.components].map(buildOption)}
              />
              <NumberField
                name="qty"
                label={t('common:fields.qty')}
                hint={t('scrap.hint')}
                onSubmitEditing={form.requestSubmit}
              />
              <ReasonFields
                form={form}
                presets={t('scrap.reasons', {returnObjects: true})}
              />
            </>
          )}
        </FormDialog>
      )}
    />
  );
}
