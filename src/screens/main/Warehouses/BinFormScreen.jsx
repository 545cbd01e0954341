import {binInputSchema} from '@aisleworks/domain/features/warehouses/warehouses.js';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import TextField from '../../../components/form/TextField.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import RecordActions from '../../../components/records/RecordActions.jsx';
import RecordFormScreen from '../../../components/records/RecordFormScreen.jsx';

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
      defaultValues={{code: '', barcode: ''}}>
      {renderFields}
    </RecordFormScreen>
  );
}
