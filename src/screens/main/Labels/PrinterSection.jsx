import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ButtonRow from '../../../components/base/ButtonRow.jsx';
import Notice from '../../../components/base/Notice.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import NewStockLink from './NewStockLink.jsx';
import PalletLabelsButton from './PalletLabelsButton.jsx';
import PrinterCard from './PrinterCard.jsx';
import usePrinter from './usePrinter.js';

export default function PrinterSection() {
  const {t} = useTranslation('labels');
  const navigation = useNavigation();
  const {jobs} = usePrinter();
  return (
    <>
      <SectionTitle>{t('printer.title')}</SectionTitle>
      {jobs.length > 0 && (
        <Notice
          tone="warning"
          message={t('jobs.waiting', {count: jobs.length})}
          action={{
            label: t('jobs.view'),
            onPress: () => navigation.navigate('PrintJobs'),
          }}
        />
      )}
      <PrinterCard />
      <ButtonRow>
        <NewStockLink />
        <PalletLabelsButton />
      </ButtonRow>
    </>
  );
}
