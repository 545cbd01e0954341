import {findFleetUnit} from '@aisleworks/domain/ledger/availability.js';
import {
  getDraftLineKey,
  removeLine,
} from '@aisleworks/domain/scanning/draft.js';
import {sortBy} from 'es-toolkit';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import ChoiceDialog from '../../../components/base/ChoiceDialog.jsx';
import ConfirmDraftButton from '../../../components/scan/ConfirmDraftButton.jsx';
import {joinDetails} from '../../../utils/format.js';
import ScannedUnitCard from './ScannedUnitCard.jsx';

const DOUBLE_TAP_MS = 300;

function listUnitOptions({state, draft}, isEligible) {
  const scannedUnits = new Set(
    draft.lines.map(line => findFleetUnit(state, line)),
  );
  const options = state
    .list('rentalUnits')
    .filter(unit => isEligible(unit) && !scannedUnits.has(unit))
    .map(({id, itemId, serial, customerName}) => {
      const item = state.get('items', itemId);
      const description = joinDetails(item.name, customerName);
      return {item, value: id, label: serial, description};
    });
  return sortBy(options, ['label']);
}

function listRows({draft}) {
  return draft.lines
    .map(line => ({key: getDraftLineKey(line), line}))
    .reverse();
}

/**
 * Returns the ScanTaskScreen props of a check-out or check-in. `name` selects the texts, and
 * `isEligible(unit)` the units that can be chosen without scanning. `onEditCondition(line)` is optional.
 */
export default function useUnitTaskProps(
  scan,
  {name, isEligible, onEditCondition, onConfirm},
) {
  const {t} = useTranslation('rentals');
  const [isChoosing, setIsChoosing] = useState(false);
  const chooseAction = {
    label: t('chooseUnit'),
    onPress: () => setIsChoosing(true),
  };
  // The second tap of a double tap lands on the button of the next unit.
  const lastRemovalTimeRef = useRef(0);

  function handleRowPress({line}, {draft}, partKey) {
    if (partKey === 'condition') {
      onEditCondition(line);
    } else if (
      Math.abs(Date.now() - lastRemovalTimeRef.current) > DOUBLE_TAP_MS
    ) {
      lastRemovalTimeRef.current = Date.now();
      scan.changeDraft(() => removeLine(draft, line), {
        kind: 'removed',
        serial: line.lotOrSerial,
      });
    }
  }

  return {
    scan,
    title: t(`${name}.title`),
    prompt: t(`${name}.prompt`),
    listRows,
    hasTallRows: true,
    renderRow: ({key, line}, pressRow) => (
      <ScannedUnitCard
        rowKey={key}
        line={line}
        hasCondition={Boolean(onEditCondition)}
        onPress={pressRow}
      />
    ),
    onRowPress: handleRowPress,
    empty: {
      icon: 'barcode-scan',
      title: t(`${name}.empty`),
      action: chooseAction,
    },
    actions: scan.draft.lines.length > 0 && (
      <AppButton isCompact variant="text" icon="plus" {...chooseAction} />
    ),
    footer: (
      <ConfirmDraftButton
        scan={scan}
        label={t(`${name}.title`)}
        disabled={Boolean(scan.draftError)}
        onPress={onConfirm}
      />
    ),
    children: isChoosing && (
      <ChoiceDialog
        title={t('chooseUnit')}
        options={listUnitOptions(scan.context, isEligible)}
        emptyMessage={t(`${name}.noUnits`)}
        onChoose={({item, label: value}) =>
          scan.applyResolution({kind: 'item', item, value, lotOrSerial: value})
        }
        onClose={() => setIsChoosing(false)}
      />
    ),
  };
}
