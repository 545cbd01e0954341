import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import DeviceCheckCard from '../../../components/scan/DeviceCheckCard.jsx';
import {sendPrintJob} from '../../../redux/printing/printActions.js';
import {joinDetails} from '../../../utils/format.js';
import usePrinter from './usePrinter.js';
import useTestJob from './useTestJob.js';

export default function PrinterCheck(checkProps) {
  const {t} = useTranslation('scan');
  const dispatch = useDispatch();
  const {displayName, needsSetup} = usePrinter();
  const {sizeText, resolutionText, createTestJob} = useTestJob();

  async function printTestLabel() {
    if (needsSetup) {
      return {status: 'failed', detail: t('check.printer.needsSetup')};
    }
    await dispatch(sendPrintJob(createTestJob().id));
    return {
      status: 'unconfirmed',
      detail: joinDetails(displayName, sizeText, resolutionText),
    };
  }

  return (
    <DeviceCheckCard name="printer" runCheck={printTestLabel} {...checkProps} />
  );
}
