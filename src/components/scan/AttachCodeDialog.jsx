import {idField, quantityField} from '@aisleworks/domain/common/fields.js';
import {getAttachableCode} from '@aisleworks/domain/scanning/parseScan.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {z} from 'zod';
import useServices from '../../hooks/session/useServices.js';
import {sendWrite} from '../../redux/api.js';
import {sendRequest} from '../../redux/requests.js';
import {selectScannerSettings} from '../../redux/scannerSettings.js';
import KeyValueRow from '../base/KeyValueRow.jsx';
import Notice from '../base/Notice.jsx';
import FormDialog from '../form/FormDialog.jsx';
import NumberField from '../form/NumberField.jsx';
import SelectField from '../form/SelectField.jsx';

const schema = z.object({itemId: idField, packQty: quantityField});

/** Stores the scanned `value` as an extra barcode or the RFID tag of an item that the user chooses. */
export default function AttachCodeDialog({value, onAttached, onClose}) {
  const {t} = useTranslation('scan');
  const {syncEngine} = useServices();
  const dispatch = useDispatch();
  const [currentEpc, setCurrentEpc] = useState(null);
  const {barcode, rfidEpc} = getAttachableCode(
    value,
    useSelector(selectScannerSettings),
  );

  async function attachCode({itemId, packQty}, {unconfirmedValues}) {
    const url = `/items/${itemId}`;
    const {version, barcodes} = await dispatch(sendRequest({url}));
    // An unconfirmed submission may have attached the barcode already.
    const otherBarcodes = barcodes.filter(
      entry => unconfirmedValues.length === 0 || entry.barcode !== barcode,
    );
    const data = barcode
      ? {version, barcodes: [...otherBarcodes, {barcode, packQty}]}
      : {version, rfidEpc};
    const item = await dispatch(sendWrite({method: 'PATCH', url, data}));
    // The next scan is resolved against the replica.
    await syncEngine.runSync();
    onAttached(item);
  }

  return (
    <FormDialog
      title={t('attach.title')}
      schema={schema}
      initialValues={{itemId: null, packQty: 1}}
      submitLabel={t('attach.confirm')}
      onSubmit={attachCode}
      onClose={onClose}>
      <KeyValueRow
        label={t(barcode ? 'attach.barcode' : 'attach.tag')}
        value={barcode ?? rfidEpc}
      />
      <SelectField
        name="itemId"
        label={t('attach.item')}
        url="/items"
        buildOption={item => ({label: item.name, description: item.sku})}
        emptyMessage={t('common:lines.noItems')}
        onChoose={({record}) => setCurrentEpc(record.rfidEpc)}
      />
      {barcode ? (
        <NumberField
          name="packQty"
          label={t('attach.packQty')}
          hint={t('attach.packQtyHint')}
        />
      ) : null}
      {rfidEpc && currentEpc ? (
        <Notice
          tone="warning"
          message={t('attach.replacesTag', {epc: currentEpc})}
        />
      ) : null}
    </FormDialog>
  );
}
