import {bomInputSchema} from '@aisleworks/domain/features/production/boms.js';
import {useTranslation} from 'react-i18next';
import {v7 as createUuid} from 'uuid';
import AppText from '../../../components/base/AppText.jsx';
import TextField from '../../../components/form/TextField.jsx';
import DocumentFormScreen from '../../../components/lines/DocumentFormScreen.jsx';
import {
  createQtyColumn,
  UNIT_COLUMN,
} from '../../../components/lines/lineColumns.jsx';
import RecordLoader from '../../../components/records/RecordLoader.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {joinDetails} from '../../../utils/format.js';

const BOM_LINES = {
  titleKey: 'production:components',
  itemField: 'componentItemId',
  qtyField: 'qtyPer',
  hasUniqueItems: true,
  columns: [
    createQtyColumn('qtyPer', {labelKey: 'fields.qtyPer'}),
    UNIT_COLUMN,
  ],
};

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
        <DocumentFormScreen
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
          onSaved={showRevision}
          declaration={BOM_LINES}
          renderHeader={() => (
            <>
              <AppText variant="strong">
                {joinDetails(item?.sku, item?.name)}
              </AppText>
              <TextField name="note" label={t('bom.note')} />
            </>
          )}
        />
      )}
    </RecordLoader>
  );
}
