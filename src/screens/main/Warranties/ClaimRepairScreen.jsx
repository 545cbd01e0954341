import {createLinesField} from '@aisleworks/domain/common/fields.js';
import {claimRepairSchema} from '@aisleworks/domain/features/warranties/claims.js';
import {
  buildRepairLines,
  planParts,
} from '@aisleworks/domain/features/warranties/planParts.js';
import {stockLineSchema} from '@aisleworks/domain/ledger/schemas.js';
import {useNavigation} from '@react-navigation/native';
import {isEqual} from 'es-toolkit';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {z} from 'zod';
import FormScreen from '../../../components/form/FormScreen.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import Surface from '../../../components/layout/Surface.jsx';
import {
  createQtyColumn,
  UNIT_COLUMN,
} from '../../../components/lines/lineColumns.jsx';
import LinesField from '../../../components/lines/LinesField.jsx';
import {saveOnShortcut} from '../../../components/lines/saveOnShortcut.js';
import {createRecordScreen} from '../../../components/records/createRecordScreen.jsx';
import useUnsavedChangesGuard from '../../../hooks/records/useUnsavedChangesGuard.js';
import useZodForm from '../../../hooks/records/useZodForm.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {closeScreen} from '../../../utils/closeScreen.js';
import {
  formatQty,
  formatQtyWithUnit,
  joinDetails,
} from '../../../utils/format.js';
import {showSuccessToast} from '../../../utils/toasts.js';
import {CLAIMS_URL, sendClaimAction} from './claimRequests.js';
import CoverNotice from './CoverNotice.jsx';

const REPAIR_LINES = {
  itemField: 'itemId',
  qtyField: 'qty',
  titleKey: 'warranties:lines',
  columns: [createQtyColumn('qty'), UNIT_COLUMN],
};

const schema = claimRepairSchema.extend({
  lines: createLinesField(
    stockLineSchema.extend({stockId: z.string().nullish()}),
    0,
  ),
});

const describeSource = stock => joinDetails(stock.bin.code, stock.lotOrSerial);

/** Shows the bins and lots that each part will be taken from, and lets the user choose another. */
function SourceFields({lines}) {
  const {t} = useTranslation('warranties');
  const {state, today} = useWarehouse();
  return planParts(state, lines, today).map(
    (plan, index) =>
      plan && (
        <SelectField
          key={lines[index].id}
          name={`lines.${index}.stockId`}
          label={t('repair.source', {sku: plan.item.sku})}
          hint={
            plan.excessQty > 0
              ? t('repair.short', {qty: formatQty(plan.excessQty)})
              : plan.portions
                  .map(({target, qty}) =>
                    t('repair.portion', {
                      qty: formatQty(qty),
                      source: describeSource(target),
                    }),
                  )
                  .join(', ')
          }
          options={[
            {value: undefined, label: t('repair.suggestedSource')},
            ...plan.stocks.map(stock => ({
              value: stock.id,
              label: describeSource(stock),
              description: formatQtyWithUnit(stock.qty, plan.item.uom),
            })),
          ]}
        />
      ),
  );
}

function RepairForm({claim: loadedClaim}) {
  const {t} = useTranslation('warranties');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {state, today} = useWarehouse();
  const [claim] = useState(loadedClaim);
  const sentLinesRef = useRef(null);
  const form = useZodForm({
    schema,
    initialValues: {lines: [], resolution: '', labourAmount: null},
    retentionKey: `repair:${claim.id}`,
    async onSubmit(values, {unconfirmedValues}) {
      // An unanswered attempt may have taken the stock, so its repeat is not planned again.
      if (!sentLinesRef.current || !isEqual(values, unconfirmedValues.at(-1))) {
        sentLinesRef.current = buildRepairLines(state, values.lines, today);
      }
      await dispatch(
        sendClaimAction(claim, 'repair', {
          values,
          unconfirmedValues,
          data: {...values, lines: sentLinesRef.current},
          expectedValues: {status: 'repaired'},
        }),
      );
      allowLeaving();
      showSuccessToast(t('repair.done'));
      closeScreen(navigation);
    },
  });
  const allowLeaving = useUnsavedChangesGuard(form.dirty);
  return (
    <FormScreen
      isFullWidth
      form={form}
      title={t('repair.title', {serial: claim.serial})}
      subtitle={claim.number}
      submitLabel={t(
        claim.isCovered ? 'repair.submit' : 'repair.submitAndInvoice',
      )}>
      <CoverNotice isCovered={claim.isCovered} />
      <View
        style={styles.stack}
        onKeyDown={event => saveOnShortcut(event, form)}>
        <LinesField declaration={REPAIR_LINES} />
        <Surface>
          <SourceFields lines={form.values.lines} />
          {!claim.isCovered && (
            <NumberField
              name="labourAmount"
              label={t('repair.labour')}
              hint={t('repair.labourHint')}
            />
          )}
          <TextField
            multiline
            name="resolution"
            label={t('common:fields.resolution')}
          />
        </Surface>
      </View>
    </FormScreen>
  );
}

export default createRecordScreen(
  {titleKey: 'warranties:repair.button', url: CLAIMS_URL, skipsCache: true},
  claim => <RepairForm claim={claim} />,
);

const styles = StyleSheet.create({stack: {gap: 12}});
