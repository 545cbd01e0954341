import {
  getRestockBin,
  quarantineTask,
} from '@aisleworks/domain/features/returns/returnTasks.js';
import {PICKABLE_BIN_KINDS} from '@aisleworks/domain/ledger/bins.js';
import {omit} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import ReasonDialog from '../../../components/form/ReasonDialog.jsx';
import BinChoiceDialog from '../../../components/scan/BinChoiceDialog.jsx';
import ScanTaskScreen from '../../../components/scan/ScanTaskScreen.jsx';
import useScanTask from '../../../hooks/scan/useScanTask.js';
import {describeUnitCount} from '../../../utils/describeStock.js';
import getReturnTaskProps from './getReturnTaskProps.jsx';

export const QUARANTINE_ICON = 'shield-search';

export default function QuarantineScreen() {
  const {t} = useTranslation('returns');
  const scan = useScanTask(quarantineTask, {name: 'quarantine'});
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  const {lines} = scan.draft;
  const hasLines = lines.length > 0;
  const {state} = scan.context;
  const units = describeUnitCount(lines, state);

  function confirmScrap(reason) {
    scan.extendDraft({reason});
    return scan.confirmDraft(
      {
        type: 'adjust',
        lines: lines.map(line => omit(line, ['toBinId'])),
        reason: t('Quarantine.scrapReason', {reason}),
      },
      t('Quarantine.scrapped', {units}),
    );
  }

  return (
    <>
      <ScanTaskScreen
        {...getReturnTaskProps(t, scan, {
          name: 'Quarantine',
          icon: QUARANTINE_ICON,
          getQuantities: row => ({
            inQuarantine: row.maxQty,
            selected: row.line?.qty ?? 0,
          }),
          describeBin: ({item, line}) =>
            t('Quarantine.toBin', {
              code: (
                state.get('bins', line?.toBinId) ??
                getRestockBin(scan.context, item.id)
              ).code,
            }),
        })}
        renderHeader={() =>
          hasLines && (
            <AppButton
              isCompact
              variant="outline"
              icon="map-marker-outline"
              label={t('Quarantine.chooseBin')}
              onPress={() => setOpenDialog('bin')}
            />
          )
        }
        footer={
          <>
            <AppButton
              variant="danger"
              label={t('Quarantine.scrap')}
              disabled={!hasLines}
              onPress={() => setOpenDialog('scrap')}
            />
            <AppButton
              label={t('Quarantine.restock')}
              disabled={!hasLines}
              onPress={() =>
                scan.confirmDraft({}, t('Quarantine.restocked', {units}))
              }
            />
          </>
        }
      />
      {openDialog === 'bin' && (
        <BinChoiceDialog
          kinds={PICKABLE_BIN_KINDS}
          onChoose={scan.redirectToBin}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'scrap' && (
        <ReasonDialog
          title={t('Quarantine.scrapTitle', {units})}
          message={t('Quarantine.scrapEffect')}
          presets={t('Quarantine.reasons', {returnObjects: true})}
          submitLabel={t('Quarantine.scrap')}
          initialReason={scan.draft.reason}
          onSubmit={confirmScrap}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
