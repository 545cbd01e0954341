import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import FigureStrip from '../../../components/layout/FigureStrip.jsx';
import WorkPanel from '../../../components/panels/WorkPanel.jsx';
import useWorkCounts from '../../../hooks/records/useWorkCounts.js';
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
  const figures = useHomeEntries('homeFigures').map(
    ({label, screen, params, getCount}) => [
      t(label),
      getCount({state, today, workCounts}) ?? '–',
      () => navigation.navigate(screen, params),
    ],
  );
  return (
    <>
      <TaskLinks />
      <FigureStrip values={figures} />
      <View style={styles.grid}>
        {useHomeEntries('homePanels').map(panel => (
          <View key={panel.textKey} style={styles.cell}>
            <WorkPanel panel={panel} />
          </View>
        ))}
      </View>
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
