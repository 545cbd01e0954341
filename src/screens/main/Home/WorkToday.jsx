import {useNavigation} from '@react-navigation/native';
import {groupBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/base/AppText.jsx';
import FigureStrip from '../../../components/layout/FigureStrip.jsx';
import WorkPanel from '../../../components/panels/WorkPanel.jsx';
import useWorkCounts from '../../../hooks/records/useWorkCounts.js';
import useMenuEntries, {
  UNUSED_SECTION,
} from '../../../hooks/session/useMenuEntries.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {metrics} from '../../../utils/theme.js';
import TaskLinks from './TaskLinks.jsx';
import useHomeEntries from './useHomeEntries.js';

/** The content of a wide Home. */
export default function WorkToday() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {state, today} = useWarehouse();
  const workCounts = useWorkCounts();
  const {floor: floorEntries = [], [UNUSED_SECTION]: unusedEntries} = groupBy(
    useMenuEntries('menuEntries'),
    entry => entry.section,
  );
  const figures = useHomeEntries('homeFigures').map(
    ({label, screen, params, getCount}) => [
      t(label),
      getCount({state, today, workCounts}) ?? '–',
      () => navigation.navigate(screen, params),
    ],
  );
  return (
    <>
      <TaskLinks
        entries={[...floorEntries, ...useHomeEntries('homeActions')]}
      />
      <FigureStrip values={figures} />
      <View style={styles.grid}>
        {useHomeEntries('homePanels').map(panel => (
          <View key={panel.textKey} style={styles.cell}>
            <WorkPanel panel={panel} />
          </View>
        ))}
      </View>
      {unusedEntries && (
        <>
          <AppText role="heading" aria-level={2} variant="label">
            {t(`home:menu.${UNUSED_SECTION}`)}
          </AppText>
          <TaskLinks entries={unusedEntries} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: metrics.gap,
  },
  cell: {flexGrow: 1, width: '40%', minWidth: 530},
});
