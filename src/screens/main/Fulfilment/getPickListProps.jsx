import SectionTitle from '../../../components/base/SectionTitle.jsx';
import i18n from '../../../locales/i18n.js';
import PickRow, {listPickRows} from './PickRow.jsx';

/** Returns the ScanTaskScreen props that list a pick's later steps, short picks and picked lines. */
export default function getPickListProps(scan, {listSteps, clearShortPick}) {
  return {
    scan,
    listRows: context => listPickRows(context.draft, listSteps(context)),
    renderSectionTitle: section => (
      <SectionTitle>
        {i18n.t(`fulfilment:pick.sections.${section}`)}
      </SectionTitle>
    ),
    renderRow: (row, pressRow) => <PickRow row={row} onPress={pressRow} />,
    onRowPress({section, key, itemId, line}, {state, draft}) {
      if (section === 'picked') {
        return {item: state.get('items', itemId), line};
      }
      scan.changeDraft(
        () =>
          section === 'short'
            ? clearShortPick(draft, itemId)
            : {...draft, prompt: null, lastScan: null, selectedStepKey: key},
        null,
      );
    },
  };
}
