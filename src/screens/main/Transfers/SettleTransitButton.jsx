import {createError} from '@aisleworks/domain/common/errors.js';
import {
  makeOptional,
  noteField,
  quantityField,
} from '@aisleworks/domain/common/fields.js';
import {MAX_LINE_COUNT} from '@aisleworks/domain/common/limits.js';
import {
  getSentStockKey,
  listTransitStock,
} from '@aisleworks/domain/features/transfers/transferOrders.js';
import {isNil, omitBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {v7 as createUuid} from 'uuid';
import {z} from 'zod';
import AppButton from '../../../components/base/AppButton.jsx';
import AppText from '../../../components/base/AppText.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {sendWrite} from '../../../redux/api.js';
import {
  describeLot,
  describePallet,
  describeUnitCount,
} from '../../../utils/describeStock.js';
import {joinDetails} from '../../../utils/format.js';
import {showSuccessToast} from '../../../utils/toasts.js';

const ALL_STOCK = 'all';

const schema = z
  .object({
    stockKey: z.string(),
    qty: makeOptional(quantityField),
    reason: noteField,
  })
  .refine(({stockKey, qty}) => stockKey === ALL_STOCK || qty, {
    path: ['qty'],
    error: 'This is required.',
  });

/** Writes off or returns what `order` has in transit. `type` is that of the transaction, and names the texts. */
export default function SettleTransitButton({order, type}) {
  const {t} = useTranslation('transfers');
  const dispatch = useDispatch();
  const {isOnline} = useSession();
  const {state} = useWarehouse();
  // The stock as it was when the dialog opened, and the id that every attempt repeats.
  const [dialog, setDialog] = useState(null);

  async function settleStock({stockKey, qty, reason}) {
    const {id, stocks} = dialog;
    const lines =
      stockKey === ALL_STOCK
        ? stocks
        : [{...stocks.find(stock => getSentStockKey(stock) === stockKey), qty}];
    const data = {
      id,
      type,
      warehouseId: order.warehouseId,
      refId: order.id,
      reason,
      lines: lines.map(line => omitBy(line, isNil)),
    };
    await dispatch(sendWrite({url: '/stock-txns', data})).catch(error => {
      throw error.code === 'TRANSACTION_ID_REUSED'
        ? createError('ALREADY_DONE')
        : error;
    });
    showSuccessToast(t(`${type}.done`, {name: order.warehouseName}));
  }

  function buildOption(stock) {
    const {sku, itemName} = order.lines.find(
      line => line.itemId === stock.itemId,
    );
    return {
      value: getSentStockKey(stock),
      label: joinDetails(
        itemName,
        describeLot(state.get('items', stock.itemId), stock),
      ),
      description: joinDetails(
        sku,
        describePallet(stock.palletCode),
        describeUnitCount([stock], state),
      ),
      qty: stock.qty,
    };
  }

  return (
    <>
      {order.status === 'in_transit' && (
        <AppButton
          isCompact
          variant="outline"
          icon={
            type === 'transferReturn'
              ? 'keyboard-return'
              : 'package-variant-remove'
          }
          label={t(`${type}.action`)}
          disabled={!isOnline}
          onPress={() =>
            setDialog({
              id: createUuid(),
              stocks: listTransitStock(order).slice(0, MAX_LINE_COUNT),
            })
          }
        />
      )}
      {dialog && (
        <FormDialog
          title={t(`${type}.title`)}
          schema={schema}
          initialValues={{stockKey: ALL_STOCK, qty: null, reason: ''}}
          submitLabel={t(`${type}.action`)}
          onSubmit={settleStock}
          onClose={() => setDialog(null)}>
          {form => (
            <>
              <AppText>
                {t(`${type}.message`, {name: order.warehouseName})}
              </AppText>
              <SelectField
                name="stockKey"
                label={t('settle.goods')}
                options={[
                  {
                    value: ALL_STOCK,
                    label: t('settle.all', {
                      units: describeUnitCount(dialog.stocks, state),
                    }),
                    qty: null,
                  },
                  ...dialog.stocks.map(buildOption),
                ]}
                onChoose={({qty}) => form.setFieldValue('qty', qty)}
              />
              {form.values.stockKey !== ALL_STOCK && (
                <NumberField
                  key={form.values.stockKey}
                  name="qty"
                  label={t('common:fields.qty')}
                />
              )}
              <TextField name="reason" label={t('common:fields.reason')} />
            </>
          )}
        </FormDialog>
      )}
    </>
  );
}
