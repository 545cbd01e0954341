import {LABEL_SIZES} from '@aisleworks/domain/features/labels/printerSettings.js';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {createPrintJob} from '../../../redux/printing/printActions.js';
import usePrinter, {useLabelBuilders} from './usePrinter.js';

/** A test print replaces a kept one, so that failed attempts do not accumulate. */
export const TEST_JOB_ID = 'test';

/** Returns the texts of the label format, and `createTestJob`, which adds a print job that shows them. */
export default function useTestJob() {
  const {t} = useTranslation('labels');
  const dispatch = useDispatch();
  const {buildTestLabel} = useLabelBuilders();
  const {settings, usesSocket} = usePrinter();
  const sizeText = t('sizeOption', LABEL_SIZES[settings.labelSize]);
  const resolutionText =
    usesSocket && t('resolutionOption', {dpi: settings.dpi});

  function createTestJob() {
    const label = buildTestLabel([sizeText, resolutionText]);
    return dispatch(
      createPrintJob({
        id: TEST_JOB_ID,
        title: label.title,
        labels: [label],
        copyCount: 1,
      }),
    );
  }

  return {sizeText, resolutionText, createTestJob};
}
