import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import AppText from '../../../components/base/AppText.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {showSuccessToast} from '../../../utils/toasts.js';
import {CLAIM_ACTIONS} from './claimActions.jsx';
import {sendClaimAction} from './claimRequests.js';

/** The form of the CLAIM_ACTIONS entry `name`. `claim` is the version that the user saw when opening it. */
export default function ClaimActionDialog({name, claim, onClose}) {
  const {t} = useTranslation('warranties', {keyPrefix: `actions.${name}`});
  const dispatch = useDispatch();
  const {state, today} = useWarehouse();
  const action = CLAIM_ACTIONS[name];

  async function submitAction(values, {unconfirmedValues}) {
    await dispatch(
      sendClaimAction(claim, name, {
        values,
        unconfirmedValues,
        expectedValues: action.getExpectedValues(values),
      }),
    );
    showSuccessToast(t('done'));
  }

  return (
    <FormDialog
      title={t('title', {serial: claim.serial, number: claim.number})}
      schema={action.schema}
      initialValues={action.getInitialValues(claim)}
      submitLabel={t('submit')}
      onSubmit={submitAction}
      onClose={onClose}>
      {form => (
        <>
          <AppText>
            {t('message', {context: claim.isCovered ? undefined : 'uncovered'})}
          </AppText>
          {action.renderFields({claim, state, today, form, t})}
        </>
      )}
    </FormDialog>
  );
}
