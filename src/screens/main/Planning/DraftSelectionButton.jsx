import {idField, makeOptional} from '@aisleworks/domain/common/fields.js';
import {MAX_LINE_COUNT} from '@aisleworks/domain/common/limits.js';
import {useRoute} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {z} from 'zod';
import AppText from '../../../components/base/AppText.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import SelectionDialogButton from '../../../components/lists/SelectionDialogButton.jsx';
import {sendWrite} from '../../../redux/api.js';
import DraftResultDialog from './DraftResultDialog.jsx';
import {buildDraftRequest} from './usePlanningDrafts.js';
import {getPlanningListName} from './usePlanningList.js';

const schema = z.object({supplierId: makeOptional(idField)});

/** Drafts all selected rows in one request, so that each supplier gets one order. */
export default function DraftSelectionButton({selection}) {
  const {t} = useTranslation('planning');
  const dispatch = useDispatch();
  const list = getPlanningListName(useRoute());
  const [result, setResult] = useState(null);

  async function draftRows(rows, {supplierId}) {
    const request = buildDraftRequest(list, {
      itemIds: rows.map(row => row.itemId),
      supplierId: supplierId ?? undefined,
    });
    setResult(await dispatch(sendWrite(request)));
  }

  const renderDialog = (rows, onClose) => (
    <FormDialog
      title={t('draft.selected', {count: rows.length})}
      schema={schema}
      initialValues={{supplierId: null}}
      submitLabel={t('draft.confirm')}
      onSubmit={values => draftRows(rows, values)}
      onClose={onClose}>
      <AppText>{t('draft.allMessage')}</AppText>
      {rows.some(row => row.needsSupplier) && (
        <SelectField
          isClearable
          name="supplierId"
          label={t('draft.fallbackSupplier')}
          hint={t('draft.fallbackHint')}
          url="/suppliers"
        />
      )}
    </FormDialog>
  );

  return (
    <>
      <SelectionDialogButton
        selection={selection}
        maxCount={MAX_LINE_COUNT}
        icon="clipboard-plus-outline"
        label={t('draft.confirm')}
        renderDialog={renderDialog}
      />
      {result && (
        <DraftResultDialog result={result} onClose={selection.clearSelection} />
      )}
    </>
  );
}
