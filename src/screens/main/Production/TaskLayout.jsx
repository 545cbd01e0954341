import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/AppButton.jsx';
import ButtonRow from '../../../components/ButtonRow.jsx';
import ClearDraftButton from '../../../components/scan/ClearDraftButton.jsx';
import DraftQuantityDialog from '../../../components/scan/DraftQuantityDialog.jsx';
import ScanList from '../../../components/scan/ScanList.jsx';
import ScanPanel from '../../../components/scan/ScanPanel.jsx';
import Screen from '../../../components/Screen.jsx';
import {describeUnitCount} from '../../../utils/describeStock.js';
import {joinDetails} from '../../../utils/format.js';

/** The frame of a `useWorkOrderTask` screen. `actions` follow the list, and `footer` the confirm button. */
export default function TaskLayout({
  scan,
  prompt,
  confirmVariant,
  onConfirm = scan.submitDraft,
  actions,
  footer,
  children,
  ...listProps
}) {
  const {t} = useTranslation('production');
  const {name, order, edited} = scan;
  const {lines} = scan.draft;
  return (
    <Screen
      hasList
      worksOffline
      title={t(`${name}.title`)}
      subtitle={order.number}
      toolbar={<ScanPanel scan={scan} prompt={prompt} />}
      footer={
        <>
          <AppButton
            variant={confirmVariant}
            label={joinDetails(
              t(`${name}.confirm`),
              lines.length > 0 && describeUnitCount(lines),
            )}
            disabled={lines.length === 0}
            onPress={onConfirm}
          />
          {footer}
        </>
      }>
      <ScanList
        outcome={scan.outcome}
        footer={
          <ButtonRow>
            {actions}
            <ClearDraftButton scan={scan} />
          </ButtonRow>
        }
        {...listProps}
      />
      {edited && (
        <DraftQuantityDialog
          scan={scan}
          onClose={() => scan.setEdited(null)}
          {...edited}
        />
      )}
      {children}
    </Screen>
  );
}
