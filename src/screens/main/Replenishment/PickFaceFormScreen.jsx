import {getNaturalSortKey} from '@aisleworks/domain/common/codes.js';
import {
  isPickFaceBin,
  pickFaceInputSchema,
} from '@aisleworks/domain/features/replenishment/pickFaces.js';
import {sortBy} from 'es-toolkit';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import RecordActions from '../../../components/records/RecordActions.jsx';
import RecordFormScreen from '../../../components/records/RecordFormScreen.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';

export default function PickFaceFormScreen({route}) {
  const {t} = useTranslation('replenishment');
  const {state} = useWarehouse();
  const {id, binId = null, itemId = null} = route.params ?? {};
  const binOptions = useMemo(
    () =>
      sortBy(
        state
          .list('bins')
          .filter(isPickFaceBin)
          .map(bin => ({
            value: bin.id,
            label: bin.code,
            sortKey: getNaturalSortKey(bin.code),
          })),
        ['sortKey'],
      ),
    [state],
  );
  return (
    <RecordFormScreen
      title={t(id ? 'pickFaces.edit' : 'pickFaces.new')}
      url="/pick-faces"
      id={id}
      schema={pickFaceInputSchema}
      defaultValues={{binId, itemId, minQty: null, maxQty: null}}>
      {({record}) => (
        <>
          <SelectField
            name="binId"
            label={t('common:fields.binCode')}
            initialLabel={record?.binCode}
            options={binOptions}
          />
          <SelectField
            name="itemId"
            label={t('common:fields.itemName')}
            url="/items"
            initialLabel={state.get('items', itemId)?.name}
            buildOption={item => ({label: item.name, description: item.sku})}
            emptyMessage={t('common:lines.noItems')}
          />
          <FieldRow>
            <NumberField name="minQty" label={t('common:fields.minQty')} />
            <NumberField name="maxQty" label={t('common:fields.maxQty')} />
          </FieldRow>
          <AppText variant="caption">{t('pickFaces.hint')}</AppText>
          {record && (
            <RecordActions
              url="/pick-faces"
              record={record}
              name={t('pickFaces.name', {
                sku: record.sku,
                code: record.binCode,
              })}
              deleteMessage={t('pickFaces.deleteMessage')}
            />
          )}
        </>
      )}
    </RecordFormScreen>
  );
}
