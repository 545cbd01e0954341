import {accountInputSchema} from '@aisleworks/domain/features/journal/accounts.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import Notice from '../../../components/base/Notice.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import TextField from '../../../components/form/TextField.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import QueryTable from '../../../components/pages/QueryTable.jsx';
import usePagedList from '../../../hooks/records/usePagedList.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {sendWrite} from '../../../redux/api.js';
import {listAccountColumns} from './journalReport.js';

export default function AccountCodesScreen() {
  const {t} = useTranslation('journal');
  const dispatch = useDispatch();
  const {company} = useWarehouse();
  const query = usePagedList('/accounts');
  const [editedRow, setEditedRow] = useState(null);
  const [accountColumn, codeColumn] = listAccountColumns();
  return (
    <Screen title={t('reports:reports.accountCodes.title')}>
      <Notice message={t('codes.hint')} />
      <QueryTable
        title={t('codes.title')}
        query={query}
        records={(query.data ?? []).filter(
          ({account}) => account !== 'warrantyCosts' || company.hasSoldSerials,
        )}
        columns={[
          accountColumn,
          {...codeColumn, render: row => row.accountCode ?? t('codes.none')},
        ]}
        getKey={row => row.account}
        onRowPress={setEditedRow}
      />
      {editedRow && (
        <FormDialog
          title={t(`accounts.${editedRow.account}`)}
          schema={accountInputSchema}
          initialValues={{accountCode: editedRow.accountCode ?? ''}}
          submitLabel={t('common:save')}
          onSubmit={data =>
            dispatch(
              sendWrite({
                method: 'PUT',
                url: `/accounts/${editedRow.account}`,
                data,
              }),
            )
          }
          onClose={() => setEditedRow(null)}>
          <TextField name="accountCode" label={t('accountCode')} />
        </FormDialog>
      )}
    </Screen>
  );
}
