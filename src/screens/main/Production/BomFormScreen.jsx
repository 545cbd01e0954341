import {bomInputSchema} from '@aisleworks/domain/features/production/boms.js';
import {useTranslation} from 'react-i18next';
import {v7 as createUuid} from 'uuid';
import Card from '../../../components/base/Card.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import ItemLinesField from '../../../components/records/ItemLinesField.jsx';
import RecordFormScreen from '../../../components/records/RecordFormScreen.jsx';
import RecordLoader from '../../../components/records/RecordLoader.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';

/** Edits the draft `id`, or drafts the next revision of `itemId` from its released lines. */
export default function BomFormScreen({navigation, route}) {
  const {t} = useTranslation('production');
  const {id, itemId} = route.params ?? {};
  const item = useWarehouse().state.get('items', itemId);
  const title = t(id ? 'bom.editDraft' : 'bom.newRevision');

  function showRevision(bom) {
    const params = {itemId: bom.itemId, revisionId: bom.id};
    if (navigation.getState().routes.at(-2).name === 'Bom') {
      navigation.popTo('Bom', params);
    } else {
      navigation.replace('Bom', params);
    }
  }

  return (
    <RecordLoader
      skipsCache
      title={title}
      url="/bom-revisions"
      params={{itemId, status: 'released'}}>
      {({data: [releasedBom]}) => (
        <RecordFormScreen
          title={title}
          url="/bom-revisions"
          id={id}
          schema={bomInputSchema}
          defaultValues={{
            itemId,
            lines:
              releasedBom?.lines.map(line => ({...line, id: createUuid()})) ??
              [],
          }}
          editableStatuses={['draft']}
          onSaved={showRevision}>
          {() => (
            <>
              <Card title={item?.name} subtitle={item?.sku}>
                <TextField name="note" label={t('bom.note')} />
              </Card>
              <ItemLinesField
                title={t('components')}
                itemField="componentItemId"
                qtyField="qtyPer"
                renderFields={path => (
                  <NumberField
                    name={`${path}.qtyPer`}
                    label={t('common:fields.qtyPer')}
                  />
                )}
              />
            </>
          )}
        </RecordFormScreen>
      )}
    </RecordLoader>
  );
}
