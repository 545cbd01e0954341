import {getDraftLineKey} from '@aisleworks/domain/scanning/draft.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import {describeLineBin} from '../../utils/describeLineBin.js';
import {describeLot, describePallet} from '../../utils/describeStock.js';
import {joinDetails} from '../../utils/format.js';
import AppButton from '../base/AppButton.jsx';
import DraftLineRow from './DraftLineRow.jsx';

const COLLAPSED_LINE_COUNT = 3;

/** The scanned `lines` of one item, newest first, for a card's actions. `onEdit` receives a line's key. */
export default function DraftLineList({item, lines, onEdit}) {
  const {t} = useTranslation();
  const {state} = useWarehouse();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleLines = lines
    .slice(isExpanded ? 0 : -COLLAPSED_LINE_COUNT)
    .reverse();
  return (
    <>
      {visibleLines.map(line => (
        <DraftLineRow
          key={getDraftLineKey(line)}
          label={joinDetails(
            describeLot(item, line),
            describePallet(line.palletCode),
            describeLineBin(state, line),
          )}
          qty={line.qty}
          onPress={() => onEdit(getDraftLineKey(line))}
        />
      ))}
      {visibleLines.length < lines.length && (
        <AppButton
          isCompact
          variant="text"
          label={t('showAll', {count: lines.length})}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
