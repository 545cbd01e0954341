import {removeLine} from '@aisleworks/domain/tasks/scanTask.js';
import {sortBy} from 'es-toolkit';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/AppButton.jsx';
import ButtonRow from '../../../components/ButtonRow.jsx';
import ChoiceDialog from '../../../components/ChoiceDialog.jsx';
import ClearDraftButton from '../../../components/scan/ClearDraftButton.jsx';
import ScanList from '../../../components/scan/ScanList.jsx';
import ScanPanel from '../../../components/scan/ScanPanel.jsx';
import Screen from '../../../components/Screen.jsx';
import useStableCallback from '../../../hooks/useStableCallback.js';
import {describeUnitCount} from '../../../utils/describeStock.js';
import {joinDetails} from '../../../utils/format.js';
import ScannedUnitCard from './ScannedUnitCard.jsx';

const DOUBLE_TAP_MS = 300;

function listUnitOptions({state, draft}, isEligible) {
  const scannedSerials = new Set(draft.lines.map(line => line.lotOrSerial));
  const options = state
    .list('rentalUnits')
    .filter(unit => isEligible(unit) && !scannedSerials.has(unit.serial))
    .map(({itemId, serial, customerName}) => {
      const item = state.get('items', itemId);
      const description = joinDetails(item.name, customerName);
      return {item, value: serial, label: serial, description};
    });
  return sortBy(options, ['label']);
}

/**
 * The units scanned for a check-out or check-in. `name` selects the texts, and `isEligible(unit)` the
 * units that can be chosen without scanning. `onEditCondition(line)` is optional, and must be stable.
 */
export default function UnitTaskScreen({
  name,
  scan,
  isEligible,
  header,
  onEditCondition,
  onConfirm,
  children,
}) {
  const {t} = useTranslation('rentals');
  const [isChoosing, setIsChoosing] = useState(false);
  const {draft} = scan;
  const hasLines = draft.lines.length > 0;
  const chooseAction = {
    label: t('chooseUnit'),
    onPress: () => setIsChoosing(true),
  };

  // The second tap of a double tap lands on the button of the next unit.
  const lastRemovalTimeRef = useRef(0);
  const removeUnit = useStableCallback(line => {
    if (Math.abs(Date.now() - lastRemovalTimeRef.current) > DOUBLE_TAP_MS) {
      lastRemovalTimeRef.current = Date.now();
      scan.changeDraft(context => removeLine(context.draft, line), {
        kind: 'removed',
        serial: line.lotOrSerial,
      });
    }
  });

  return (
    <Screen
      hasList
      worksOffline
      title={t(`${name}.title`)}
      toolbar={<ScanPanel scan={scan} prompt={t(`${name}.prompt`)} />}
      footer={
        <AppButton
          label={joinDetails(
            t(`${name}.title`),
            hasLines && describeUnitCount(draft.lines),
          )}
          disabled={!hasLines || Boolean(scan.draftError)}
          onPress={onConfirm}
        />
      }>
      <ScanList
        outcome={scan.outcome}
        listRecords={() => [...draft.lines].reverse()}
        hasTallRows
        getKey={line => line.lotOrSerial}
        renderRecord={line => (
          <ScannedUnitCard
            line={line}
            onRemove={removeUnit}
            onEditCondition={onEditCondition}
          />
        )}
        renderHeader={() => header}
        empty={{
          icon: 'barcode-scan',
          title: t(`${name}.empty`),
          action: chooseAction,
        }}
        footer={
          <ButtonRow>
            {hasLines && (
              <AppButton
                isCompact
                variant="text"
                icon="plus"
                {...chooseAction}
              />
            )}
            <ClearDraftButton scan={scan} />
          </ButtonRow>
        }
      />
      {isChoosing && (
        <ChoiceDialog
          title={t('chooseUnit')}
          options={listUnitOptions(scan.context, isEligible)}
          emptyMessage={t(`${name}.noUnits`)}
          onChoose={({item, value}) =>
            scan.applyResolution({
              kind: 'item',
              item,
              value,
              lotOrSerial: value,
            })
          }
          onClose={() => setIsChoosing(false)}
        />
      )}
      {children}
    </Screen>
  );
}
