import {getUserName} from '@aisleworks/domain/common/users.js';
import {useTranslation} from 'react-i18next';
import ChoiceDialog from '../../../components/base/ChoiceDialog.jsx';
import DialogButton from '../../../components/base/DialogButton.jsx';
import PdfButton from '../../../components/records/PdfButton.jsx';
import WriteButton from '../../../components/records/WriteButton.jsx';
import useWrite from '../../../hooks/records/useWrite.js';
import useSession from '../../../hooks/session/useSession.js';
import {describeRoles} from '../../../utils/describeRoles.js';
import {joinDetails} from '../../../utils/format.js';

function AssignButton({batch}) {
  const {t} = useTranslation('batches');
  const {isOnline} = useSession();
  const {runWrite, isWriting} = useWrite();
  return (
    <DialogButton
      isCompact
      variant="outline"
      icon="account-arrow-right-outline"
      label={t('assign.button')}
      disabled={!isOnline}
      isLoading={isWriting}
      renderDialog={onClose => (
        <ChoiceDialog
          title={t('assign.title', {number: batch.number})}
          url="/users"
          params={{role: 'operator,supervisor,manager', active: true}}
          value={batch.assigneeId}
          buildOption={user => ({
            label: getUserName(user),
            description: joinDetails(describeRoles(user), user.warehouseName),
          })}
          onChoose={({value: assigneeId}) =>
            runWrite({
              url: `/pick-batches/${batch.id}/assign`,
              data: {assigneeId},
            })
          }
          onClose={onClose}
        />
      )}
    />
  );
}

/** What a supervisor can do with an open batch. */
export default function BatchActions({batch}) {
  const {t} = useTranslation('batches');
  const {id, number, status, assigneeId, pickerName} = batch;
  const isPicking = status === 'picking';

  function renderAction(action, expectedStatus, buttonProps) {
    return (
      <WriteButton
        isCompact
        variant="outline"
        label={t(`${action}.button`)}
        request={{
          url: `/pick-batches/${id}/${action}`,
          data: {},
          expectedValues: {status: expectedStatus},
        }}
        question={
          (isPicking || action === 'cancel') && {
            title: t(`${action}.title`, {number}),
            message: isPicking
              ? t('beingPicked', {pickerName})
              : t('cancel.message'),
            cancelLabel: t('common:goBack'),
          }
        }
        successMessage={t(`${action}.done`, {number})}
        {...buttonProps}
      />
    );
  }

  return (
    <>
      {(status !== 'ready' || Boolean(assigneeId)) &&
        renderAction('release', 'ready', {icon: 'flag-outline'})}
      {!isPicking && <AssignButton batch={batch} />}
      <PdfButton
        url={`/pick-batches/${id}/pdf`}
        name={number}
        label={t('print')}
      />
      {renderAction('cancel', 'cancelled', {variant: 'danger'})}
    </>
  );
}
