import {findFleetUnit} from '@aisleworks/domain/stock/availability.js';
import {removeLine} from '@aisleworks/domain/tasks/scanTask.js';
import {sortBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/AppButton.jsx';
import ButtonRow from '../../../components/ButtonRow.jsx';
import Card from '../../../components/Card.jsx';
import CardList from '../../../components/CardList.jsx';
import ChoiceDialog from '../../../components/ChoiceDialog.jsx';
import ClearDraftButton from '../../../components/scan/ClearDraftButton.jsx';
import ScanPanel from '../../../components/scan/ScanPanel.jsx';
import Screen from '../../../components/Screen.jsx';
import {describeUnitCount} from '../../../utils/describeStock.js';
import {joinDetails} from '../../../utils/format.js';
import UnitCard from './UnitCard.jsx';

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
 * units that can be chosen without scanning. `getCardProps(line)` may add `children` and `actions`.
 */
export default function UnitTaskScreen({
  name,
  scan,
  isEligible,
  header,
  getCardProps,
  onConfirm,
  children,
}) {
  const {t} = useTranslation('rentals');
  const [isChoosing, setIsChoosing] = useState(false);
  const {state, draft} = scan.context;
  const hasLines = draft.lines.length > 0;
  const chooseAction = {
    label: t('chooseUnit'),
    onPress: () => setIsChoosing(true),
  };

  function renderLine(line) {
    const unit = findFleetUnit(state, line);
    const cardProps = getCardProps?.(line);
    const actions = (
      <>
        <AppButton
          isCompact
          variant="outline"
          label={t('common:remove')}
          onPress={() =>
            scan.changeDraft(context => removeLine(context.draft, line))
          }
        />
        {cardProps?.actions}
      </>
    );
    // A unit can leave the fleet while it is in a stored draft.
    return unit ? (
      <UnitCard unit={unit} {...cardProps} actions={actions} />
    ) : (
      <Card title={line.lotOrSerial} actions={actions} />
    );
  }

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
      <CardList
        records={[...draft.lines].reverse()}
        getKey={line => line.lotOrSerial}
        renderRecord={renderLine}
        header={header}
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
