import {idField} from '@aisleworks/domain/common/fields.js';
import {claimInputSchema} from '@aisleworks/domain/features/warranties/claims.js';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {v7 as createUuid} from 'uuid';
import Notice from '../../../components/base/Notice.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import {formatDate, joinDetails} from '../../../utils/format.js';
import {sendNewClaim} from './claimRequests.js';

const schema = claimInputSchema
  .pick({note: true, storageNote: true})
  .extend({unitId: idField});

/** Takes in the sold `unit`, or else one that the user chooses, and opens its claim. */
export default function NewClaimDialog({unit: givenUnit, onClose}) {
  const {t} = useTranslation('warranties');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [id] = useState(createUuid);
  const [unit, setUnit] = useState(givenUnit);

  async function submitClaim({note, storageNote}) {
    await dispatch(
      sendNewClaim({
        id,
        itemId: unit.itemId,
        serial: unit.serial,
        note,
        storageNote,
      }),
    );
    navigation.navigate('WarrantyClaim', {id});
  }

  return (
    <FormDialog
      title={t('new.title')}
      schema={schema}
      initialValues={{unitId: givenUnit?.id, note: '', storageNote: ''}}
      submitLabel={t('new.submit')}
      onSubmit={submitClaim}
      onClose={onClose}>
      {!givenUnit && (
        <SelectField
          name="unitId"
          label={t('common:fields.serial')}
          url="/sold-units"
          params={{status: 'withCustomer'}}
          buildOption={record => ({
            label: record.serial,
            description: joinDetails(record.itemName, record.customerName),
          })}
          emptyMessage={t('new.noUnits')}
          onChoose={option => setUnit(option.record)}
        />
      )}
      {unit && (
        <Notice
          tone={unit.isCovered ? 'success' : 'warning'}
          title={joinDetails(unit.serial, unit.customerName)}
          message={t(unit.isCovered ? 'new.covered' : 'new.notCovered', {
            date: formatDate(unit.warrantyEnd),
          })}
        />
      )}
      <TextField multiline name="note" label={t('fault')} />
      <TextField
        name="storageNote"
        label={t('common:fields.storageNote')}
        hint={t('new.storageHint')}
      />
    </FormDialog>
  );
}
