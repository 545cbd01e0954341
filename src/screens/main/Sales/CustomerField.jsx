import {getAddressLines} from '@aisleworks/domain/common/address.js';
import PartnerField from '../../../components/form/PartnerField.jsx';

function getShipToValues(customer, {customerId, shipTo}) {
  const keepsShipTo = customerId
    ? customerId === customer.id
    : getAddressLines(shipTo).length > 0;
  return {shipTo: keepsShipTo ? shipTo : customer.address};
}

/** Chooses or adds the form's customer, whose address becomes `shipTo` unless one was typed first. */
export default function CustomerField(props) {
  return (
    <PartnerField kind="customer" getExtraValues={getShipToValues} {...props} />
  );
}
