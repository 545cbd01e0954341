import {binInputSchema} from '@aisleworks/domain/features/warehouses/warehouses.js';
import {PICKABLE_BIN_KINDS} from '@aisleworks/domain/ledger/bins.js';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import AppText from '../../../components/base/AppText.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import RecordActions from '../../../components/records/RecordActions.jsx';
import RecordFormScreen from '../../../components/records/RecordFormScreen.jsx';
import BinUsageField from './BinUsageField.jsx';

export default function BinFormScreen({navigation, route}) {
  const {t} = useTranslation('manage');
  const id = route.params?.id;

  function renderFields({record: bin}) {
    const isSystemBin = Boolean(bin) && bin.kind !== 'storage';
    return (
      <>
        <TextField
          isCode
          name="code"
          label={t('common:fields.code')}
          editable={!isSystemBin}
          hint={t(isSystemBin ? 'bins.systemHint' : 'bins.codeHint')}
        />
        <TextField
          isCode
          name="barcode"
          label={t('common:fields.barcode')}
          hint={t('bins.barcodeHint')}
        />
        {!isSystemBin && <BinUsageField />}
        {(!bin || PICKABLE_BIN_KINDS.includes(bin.kind)) && (
          <>
            <FieldRow>
              <NumberField
                name="aisle"
                inputMode="numeric"
                label={t('common:fields.aisle')}
              />
              <NumberField
                name="position"
                label={t('common:fields.position')}
              />
            </FieldRow>
            <AppText variant="caption">{t('bins.positionHint')}</AppText>
          </>
        )}
        {bin && (
          <RecordActions
            url="/bins"
            record={bin}
            name={bin.code}
            deleteMessage={!isSystemBin && t('bins.deleteMessage')}>
            {!bin.deleted && (
              <>
                <AppButton
                  isCompact
                  variant="outline"
                  icon="tray-full"
                  label={t('bins.showContents')}
                  onPress={() => navigation.navigate('Bin', {id})}
                />
                <ModuleSlot name="binActions" bins={[bin]} />
              </>
            )}
          </RecordActions>
        )}
      </>
    );
  }

  return (
    <RecordFormScreen
      title={t(id ? 'bins.edit' : 'bins.new')}
      url="/bins"
      id={id}
      schema={binInputSchema}
      defaultValues={{code: '', barcode: '', usage: 'pick'}}>
      {renderFields}
    </RecordFormScreen>
  );
}
