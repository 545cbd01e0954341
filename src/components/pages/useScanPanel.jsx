import useLayout from '../../hooks/session/useLayout.js';
import ScanPanel from '../scan/ScanPanel.jsx';

/** Returns the ScanPanel of `scanProps` for a page's toolbar. With a mouse, it appears only to report an outcome. */
export default function useScanPanel(scanProps) {
  const {isDense} = useLayout();
  return scanProps && (!isDense || scanProps.scan.outcome) ? (
    <ScanPanel {...scanProps} />
  ) : null;
}
