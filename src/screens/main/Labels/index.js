import BinLabelsButton from './BinLabelsButton.jsx';
import CartonLabelButton from './CartonLabelButton.jsx';
import createBulkLabelsButton from './createBulkLabelsButton.jsx';
import LineLabelsButton from './LineLabelsButton.jsx';
import NewStockLink from './NewStockLink.jsx';
import NewStockScreen from './NewStockScreen.jsx';
import OutputLabelsLink from './OutputLabelsLink.jsx';
import PalletLabelsButton from './PalletLabelsButton.jsx';
import PrinterCheck from './PrinterCheck.jsx';
import PrinterChip from './PrinterChip.jsx';
import PrinterSection from './PrinterSection.jsx';
import PrintJobsScreen from './PrintJobsScreen.jsx';
import StockLabelButton from './StockLabelButton.jsx';
import ToteLabelsButton from './ToteLabelsButton.jsx';

const permission = 'lookup';

export default {
  screens: [
    {name: 'PrintJobs', component: PrintJobsScreen, permission},
    {name: 'NewStockLabels', component: NewStockScreen, permission},
  ],
  homeStatus: [{component: PrinterChip, permission}],
  scannerSettingsSections: [{component: PrinterSection, permission}],
  deviceChecks: [{component: PrinterCheck, permission}],
  itemActions: [{component: StockLabelButton, permission}],
  lotActions: [{component: StockLabelButton, permission}],
  binActions: [{component: BinLabelsButton, permission}],
  ItemsBulkActions: [
    {
      component: createBulkLabelsButton(({buildStockLabel}, item) =>
        buildStockLabel({item}),
      ),
      permission,
    },
  ],
  BinsBulkActions: [
    {
      component: createBulkLabelsButton(({buildBinLabel}, bin) =>
        buildBinLabel(bin),
      ),
      permission,
    },
  ],
  toteActions: [{component: ToteLabelsButton, permission}],
  palletActions: [{component: PalletLabelsButton, permission}],
  cartonActions: [{component: CartonLabelButton, permission}],
  newStockActions: [{component: LineLabelsButton, permission}],
  receiveActions: [{component: NewStockLink, permission}],
  workOrderActions: [{component: OutputLabelsLink, permission}],
  purchaseOrderActions: [{component: NewStockLink, permission: 'manage'}],
};
