import useScanNavigation from '../../hooks/scan/useScanNavigation.js';
import ScanFeedback from './ScanFeedback.jsx';

/** Opens whatever is scanned on a screen that has no scan bar, and shows why a scan was refused. */
export default function ScanNavigationFeedback() {
  return <ScanFeedback scan={useScanNavigation()} />;
}
