import {
  ACCOUNTING_FORMATS,
  dateRangeSchema,
} from '@aisleworks/domain/features/exchange/accounting.js';
import {ENTITIES} from '@aisleworks/domain/features/exchange/entities.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import Card from '../../../components/base/Card.jsx';
import Icon from '../../../components/base/Icon.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import DateRangeFields, {
  getMonthToDate,
} from '../../../components/form/DateRangeFields.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import CardGrid from '../../../components/layout/CardGrid.jsx';
import MenuList from '../../../components/layout/MenuList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import useDownload from '../../../hooks/records/useDownload.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import DownloadCard from './DownloadCard.jsx';
import ShipStationExport from './ShipStationExport.jsx';

const FAMILY_ICONS = {
  invoices: 'invoice-text-send-outline',
  bills: 'receipt-text-outline',
};

export default function ExportScreen({navigation}) {
  const {t} = useTranslation('exchange');
  const {today, warehouse} = useWarehouse();
  const {downloadFile} = useDownload();
  const [isLedgerOpen, setIsLedgerOpen] = useState(false);
  const getFileProps = exportName => ({
    url: `/exports/${exportName}`,
    fileName: `${exportName}-${today}.csv`,
  });
  const accountingEntries = Object.entries(ACCOUNTING_FORMATS).map(
    ([format, {family}]) => ({
      icon: FAMILY_ICONS[family],
      label: t(`accounting.${format}`),
      description: t(`accounting.${family}.description`),
      onPress: () => navigation.navigate('AccountingExport', {format}),
    }),
  );

  return (
    <Screen isFullWidth title={t('export.title')} subtitle={warehouse.name}>
      <SectionTitle>{t('accounting.title')}</SectionTitle>
      <MenuList
        minCellWidth={290}
        entries={[
          {
            icon: 'file-export-outline',
            label: t('reports:reports.accountingExports.title'),
            description: t('reports:reports.accountingExports.description'),
            onPress: () => navigation.navigate('AccountingExports'),
          },
        ]}
      />
      <SectionTitle>{t('accounting.byDate')}</SectionTitle>
      <AppText variant="caption">{t('accounting.byDateHint')}</AppText>
      <MenuList entries={accountingEntries} minCellWidth={290} />
      <SectionTitle>{t('export.shipping')}</SectionTitle>
      <ShipStationExport {...getFileProps('shipstation-orders')} />
      <SectionTitle>{t('export.records')}</SectionTitle>
      <AppText variant="caption">{t('export.recordsHint')}</AppText>
      <CardGrid minWidth={260}>
        {ENTITIES.map(entity => (
          <DownloadCard
            key={entity}
            title={t(`entities.${entity}.title`)}
            {...getFileProps(entity)}
          />
        ))}
        <Card
          title={t('export.ledger')}
          trailing={<Icon name="calendar-range-outline" />}
          onPress={() => setIsLedgerOpen(true)}
        />
        <Card
          title={t('overview:valuation.title')}
          trailing={<Icon name="chevron-right" />}
          onPress={() => navigation.navigate('Valuation')}
        />
      </CardGrid>
      {isLedgerOpen && (
        <FormDialog
          title={t('export.ledger')}
          submitLabel={t('export.download')}
          schema={dateRangeSchema}
          initialValues={getMonthToDate(today)}
          onSubmit={params =>
            downloadFile('/exports/ledger', {
              name: `ledger-${params.from}-to-${params.to}.csv`,
              params,
            })
          }
          onClose={() => setIsLedgerOpen(false)}>
          <DateRangeFields />
        </FormDialog>
      )}
    </Screen>
  );
}
