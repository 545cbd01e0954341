import {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import useSession from '../../hooks/session/useSession.js';
import {formatQty, joinDetails} from '../../utils/format.js';
import AppText from '../base/AppText.jsx';
import DialogButton from '../base/DialogButton.jsx';
import FormDialog from '../form/FormDialog.jsx';

/** The `startRun` of the list's `useBulkRun`, which outlives the selection's buttons. */
export const BulkRunContext = createContext(null);

const NO_FIELDS_SCHEMA = z.object({});

/**
 * Asks for confirmation, with `message` and any fields in `children` (`schema`, `initialValues`), and
 * then sends `buildRequest(record, values)` for each record of `selection`. A record for which it throws is
 * refused. `onFinish(records, values)` receives those that succeeded, unless the run was stopped.
 */
export default function BulkButton({
  selection,
  message,
  schema = NO_FIELDS_SCHEMA,
  initialValues = {},
  buildRequest,
  onFinish,
  maxCount,
  children,
  ...buttonProps
}) {
  const {t} = useTranslation('lists');
  const {isOnline} = useSession();
  const startRun = useContext(BulkRunContext);
  const {label} = buttonProps;

  async function submitRun(values) {
    const records = await selection.loadRecords(maxCount);
    selection.clearSelection();
    startRun({
      title: label,
      records,
      getName: selection.getName,
      buildRequest: record => buildRequest(record, values),
      onFinish: doneRecords => onFinish?.(doneRecords, values),
    });
  }

  return (
    <DialogButton
      isCompact
      variant="outline"
      disabled={!isOnline}
      {...buttonProps}
      renderDialog={onClose => (
        <FormDialog
          title={joinDetails(
            label,
            t('selected', {qty: formatQty(selection.count)}),
          )}
          schema={schema}
          initialValues={initialValues}
          submitLabel={label}
          onSubmit={submitRun}
          onClose={onClose}>
          {message ? <AppText>{message}</AppText> : null}
          {children}
        </FormDialog>
      )}
    />
  );
}
