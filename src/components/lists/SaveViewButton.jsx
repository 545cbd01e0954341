import {savedViewSchema} from '@aisleworks/domain/features/views/savedViews.js';
import {useRoute} from '@react-navigation/native';
import {isEqual} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import useWrite from '../../hooks/records/useWrite.js';
import useConfirm from '../../hooks/session/useConfirm.js';
import useSession from '../../hooks/session/useSession.js';
import {sendWrite} from '../../redux/api.js';
import {sendRequest} from '../../redux/requests.js';
import IconButton from '../base/IconButton.jsx';
import FormDialog from '../form/FormDialog.jsx';
import TextField from '../form/TextField.jsx';

const nameSchema = savedViewSchema.pick({name: true});

/** Saves the view's `params` by name, or deletes `savedView` when they are already saved as that. */
export default function SaveViewButton({params, savedView}) {
  const {t} = useTranslation('lists');
  const dispatch = useDispatch();
  const screen = useRoute().name;
  const {isOnline} = useSession();
  const [isNaming, setIsNaming] = useState(false);

  const requestConfirmation = useConfirm();
  const {runWrite} = useWrite();

  async function saveView({name}, {unconfirmedValues}) {
    const url = '/saved-views';
    const {id} = await dispatch(sendWrite({url, data: {screen, name, params}}));
    if (unconfirmedValues.length === 0) {
      return;
    }
    // An unconfirmed submission may have saved the view under the name that was then corrected.
    const {data: views} = await dispatch(sendRequest({url, params: {screen}}));
    for (const view of views) {
      if (
        view.id !== id &&
        unconfirmedValues.some(values => values.name === view.name) &&
        isEqual(view.params, params)
      ) {
        await dispatch(sendWrite({method: 'DELETE', url: `${url}/${view.id}`}));
      }
    }
  }

  async function deleteView() {
    const question = {
      title: t('common:record.deleteTitle', {name: savedView.name}),
      message: t('deleteViewMessage'),
      confirmLabel: t('deleteView'),
    };
    if (await requestConfirmation(question)) {
      runWrite({method: 'DELETE', url: `/saved-views/${savedView.id}`});
    }
  }

  return (
    <>
      <IconButton
        icon={savedView ? 'bookmark-remove-outline' : 'bookmark-plus-outline'}
        label={t(savedView ? 'deleteView' : 'saveView')}
        disabled={!isOnline || (!savedView && Object.keys(params).length === 0)}
        onPress={savedView ? deleteView : () => setIsNaming(true)}
      />
      {isNaming && (
        <FormDialog
          title={t('saveView')}
          schema={nameSchema}
          initialValues={{name: ''}}
          submitLabel={t('common:save')}
          onSubmit={saveView}
          onClose={() => setIsNaming(false)}>
          {form => (
            <TextField
              autoFocus
              name="name"
              label={t('common:fields.name')}
              onSubmitEditing={form.requestSubmit}
            />
          )}
        </FormDialog>
      )}
    </>
  );
}
