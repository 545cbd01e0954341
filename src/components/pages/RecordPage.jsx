import {createContext} from 'react';
import {StyleSheet, View} from 'react-native';
import useLayout from '../../hooks/session/useLayout.js';
import useSession from '../../hooks/session/useSession.js';
import Card from '../base/Card.jsx';
import FigureStrip from '../layout/FigureStrip.jsx';
import Screen from '../layout/Screen.jsx';
import RecordLinkRow from './RecordLinkRow.jsx';
import SummaryCard from './SummaryCard.jsx';
import useScanPanel from './useScanPanel.jsx';

/** The `{header, footer}` that scroll with a phone's list of lines. */
export const PageSectionsContext = createContext(null);

/**
 * The layout of one record, on a phone and in a wide window.
 *
 * - `subject`: the RecordLinkRow props of its partner or item, which heads the summary with `caption`,
 *   `badge` and `stages` (StageTrack's props).
 * - `details`, `totals` and `links`: KeyValueRows and RecordLinkRows. `figures`: FigureStrip's values.
 * - `renderPhoneSummary(rows)` replaces the summary and the figures on a phone.
 * - `actions`: its next steps, pinned on a phone, for users with `actionPermission`. `secondaryActions`: a ButtonRow.
 * - `children`: one PageLines, and any dialogs. `notices` come first and `sections` last.
 * - `scanProps`: see useScanPanel.
 *
 * Other props go to Screen.
 */
export default function RecordPage({
  subject,
  caption,
  badge,
  stages,
  details,
  totals,
  links,
  figures,
  renderPhoneSummary,
  actions,
  actionPermission = 'lookup',
  secondaryActions,
  notices,
  sections,
  scanProps,
  children,
  ...screenProps
}) {
  const {isWide} = useLayout();
  const {isPermitted} = useSession();
  const scanPanel = useScanPanel(scanProps);
  const rows = (
    <>
      {details}
      {!isWide && totals}
      {links}
    </>
  );
  const header = (
    <>
      {notices}
      {!isWide && renderPhoneSummary ? (
        renderPhoneSummary(
          <>
            {rows}
            <RecordLinkRow {...subject} />
          </>,
        )
      ) : (
        <>
          {subject && (
            <SummaryCard
              subject={subject}
              caption={caption}
              badge={badge}
              stages={stages}>
              {rows}
            </SummaryCard>
          )}
          {figures && <FigureStrip values={figures} />}
        </>
      )}
      {!isWide && secondaryActions}
    </>
  );
  const hasList = !isWide && Boolean(children);
  return (
    <Screen
      isFullWidth={isWide}
      hasList={hasList}
      toolbar={scanPanel}
      summary={
        secondaryActions && <View style={styles.fill}>{secondaryActions}</View>
      }
      footer={isPermitted(actionPermission) && actions}
      {...screenProps}>
      {!hasList && header}
      <PageSectionsContext value={{header, footer: sections}}>
        {children}
      </PageSectionsContext>
      {isWide && totals ? <Card style={styles.totals}>{totals}</Card> : null}
      {!hasList && sections}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  totals: {minWidth: 340, alignSelf: 'flex-end'},
});
