import PrintButton from './PrintButton.jsx';

export default function StockLabelButton({item, lotOrSerial}) {
  return (
    <PrintButton
      buildLabels={({buildStockLabel}) => [
        buildStockLabel({item, lotOrSerial}),
      ]}
    />
  );
}
