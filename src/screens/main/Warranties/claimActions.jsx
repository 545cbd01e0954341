import {idField} from '@aisleworks/domain/common/fields.js';
import {
  claimCoverSchema,
  claimCreditSchema,
  claimEndingSchema,
  claimLoanSchema,
  claimReplacementSchema,
} from '@aisleworks/domain/features/warranties/claims.js';
import {listUsableStock} from '@aisleworks/domain/ledger/availability.js';
import {identity, sortBy} from 'es-toolkit';
import FieldRow from '../../../components/form/FieldRow.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import i18n from '../../../locales/i18n.js';
import DueDateField from '../Rentals/DueDateField.jsx';

const getFieldProps = name => ({name, label: i18n.t(`fields.${name}`)});

const renderResolutionField = () => (
  <TextField multiline {...getFieldProps('resolution')} />
);

/** Lists the available fleet units, those of the claimed item first. */
function listLoanOptions(state, claim) {
  return sortBy(
    state.list('rentalUnits').filter(unit => unit.state === 'available'),
    [unit => unit.itemId !== claim.itemId, 'serial'],
  ).map(unit => ({
    value: unit.id,
    label: unit.serial,
    description: state.get('items', unit.itemId)?.name,
    unit,
  }));
}

/** The forms of ClaimActionDialog, by the name of their route. Their texts are `warranties:actions.<name>`. */
export const CLAIM_ACTIONS = {
  replace: {
    schema: claimReplacementSchema,
    getInitialValues: () => ({carrier: '', trackingNo: '', resolution: ''}),
    getExpectedValues: ({serial}) => ({replacementSerial: serial}),
    renderFields: ({claim, state, today, t}) => (
      <>
        <SelectField
          name="serial"
          label={i18n.t('fields.replacementSerial')}
          options={listUsableStock(state, claim.itemId, today).map(stock => ({
            value: stock.lotOrSerial,
            label: stock.lotOrSerial,
            description: stock.bin.code,
          }))}
          emptyMessage={t('empty')}
        />
        <FieldRow>
          <TextField {...getFieldProps('carrier')} />
          <TextField isCode {...getFieldProps('trackingNo')} />
        </FieldRow>
        {renderResolutionField()}
      </>
    ),
  },
  credit: {
    permission: 'account',
    schema: claimCreditSchema,
    getInitialValues: () => ({amount: null, resolution: ''}),
    getExpectedValues: () => ({status: 'credited'}),
    renderFields: ({t}) => (
      <>
        <NumberField {...getFieldProps('amount')} hint={t('amountHint')} />
        {renderResolutionField()}
      </>
    ),
  },
  cancel: {
    schema: claimEndingSchema,
    getInitialValues: () => ({resolution: ''}),
    getExpectedValues: () => ({status: 'cancelled'}),
    renderFields: renderResolutionField,
  },
  lend: {
    permission: 'rent',
    schema: claimLoanSchema.extend({unitId: idField}),
    getInitialValues: () => ({dueDate: null}),
    getExpectedValues: ({unitId}) => ({loanUnitId: unitId}),
    renderFields: ({claim, state, today, form, t}) => (
      <>
        <SelectField
          name="unitId"
          label={i18n.t('fields.loanSerial')}
          options={listLoanOptions(state, claim)}
          emptyMessage={t('empty')}
          onChoose={({unit: {itemId, serial}}) => {
            form.setFieldValue('itemId', itemId, false);
            form.setFieldValue('serial', serial, false);
          }}
        />
        <DueDateField startDate={today} />
      </>
    ),
  },
  cover: {
    permission: 'manage',
    schema: claimCoverSchema,
    getInitialValues: claim => ({isCovered: !claim.isCovered, coverReason: ''}),
    getExpectedValues: identity,
    renderFields: () => (
      <TextField name="coverReason" label={i18n.t('fields.reason')} />
    ),
  },
};
