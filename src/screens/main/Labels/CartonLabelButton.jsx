import PrintButton from './PrintButton.jsx';

export default function CartonLabelButton({order, carton}) {
  return (
    <PrintButton
      isReprint={carton.labelPrinted}
      carton={carton.labelPrinted ? null : {id: carton.id, orderId: order.id}}
      buildLabels={({buildCartonLabel}) => [buildCartonLabel(order, carton)]}
    />
  );
}
