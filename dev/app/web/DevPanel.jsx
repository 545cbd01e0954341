import {useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import AppText from '../../../src/components/base/AppText.jsx';
import FilterChips from '../../../src/components/base/FilterChips.jsx';
import Icon from '../../../src/components/base/Icon.jsx';
import Notice from '../../../src/components/base/Notice.jsx';
import Touchable from '../../../src/components/base/Touchable.jsx';
import {colors, metrics} from '../../../src/utils/theme.js';
import DeviceTab from './DeviceTab.jsx';
import LabelsTab from './LabelsTab.jsx';
import ScanTab from './ScanTab.jsx';
import SignInTab from './SignInTab.jsx';
import useDevStatus from './useDevStatus.js';

/** The breakpoint of devPage.css. */
const SIDE_PANEL_MIN_WIDTH = 800;

const TABS = {
  Logins: SignInTab,
  Scan: ScanTab,
  Labels: LabelsTab,
  Device: DeviceTab,
};

function PanelTabs({fakes, tabName, onTabChange}) {
  const {status, error, refreshStatus} = useDevStatus();
  const Tab = TABS[tabName];

  function sendScan(value) {
    if (!fakes.camera.showCode(value)) {
      fakes.scanner.sendScan(value);
    }
  }

  return (
    <>
      <View style={styles.tabs}>
        <FilterChips
          options={Object.keys(TABS).map(name => ({value: name, label: name}))}
          value={tabName}
          onChange={onTabChange}
        />
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {error && (
          <Notice tone="danger" message="The dev server is not answering." />
        )}
        {status && (
          <Tab
            status={status}
            fakes={fakes}
            onScan={sendScan}
            onRefresh={refreshStatus}
          />
        )}
      </ScrollView>
    </>
  );
}

/** Controls the fakes. It is beside the app in a wide window, and collapses below it in a narrow one. */
export default function DevPanel({fakes}) {
  const isCollapsible = useWindowDimensions().width < SIDE_PANEL_MIN_WIDTH;
  const [isExpanded, setIsExpanded] = useState(false);
  const [tabName, setTabName] = useState('Logins');
  const heading = (
    <>
      <Icon name="tools" size={20} />
      <AppText variant="strong" style={styles.title}>
        Dev panel
      </AppText>
    </>
  );
  return (
    <View style={[styles.panel, isCollapsible ? styles.below : styles.beside]}>
      {isCollapsible ? (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.header}>
          {heading}
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} />
        </Touchable>
      ) : (
        <View style={styles.header}>
          {heading}
          <AppText variant="caption">Not part of the release</AppText>
        </View>
      )}
      {(isExpanded || !isCollapsible) && (
        <PanelTabs fakes={fakes} tabName={tabName} onTabChange={setTabName} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.inset,
  },
  below: {borderTopWidth: 1},
  beside: {borderLeftWidth: 1},
  header: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: metrics.gutter,
  },
  title: {flex: 1},
  tabs: {paddingHorizontal: metrics.gutter, paddingBottom: metrics.gap},
  content: {gap: metrics.gap, padding: metrics.gutter, paddingTop: 2},
});
