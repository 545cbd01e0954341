import {getMoneyScale} from '@aisleworks/domain/common/format.js';
import {indexRecords} from '@aisleworks/domain/common/indexRecords.js';
import {MAX_PAGE_SIZE} from '@aisleworks/domain/common/limits.js';
import {getCustomerPrice} from '@aisleworks/domain/features/pricing/priceLists.js';
import {applyTaxCodes} from '@aisleworks/domain/features/pricing/taxes.js';
import {useFormikContext} from 'formik';
import {useMemo} from 'react';
import {LinePricingContext} from '../../../components/lines/lineContexts.js';
import useResource from '../../../hooks/records/useResource.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';

/** Gives a form's lines the prices and tax codes of its customer. When the prices cannot be read, there is no default. */
export default function CustomerPricingProvider({children}) {
  const {state, company} = useWarehouse();
  const moneyScale = getMoneyScale(company.currency);
  const {customerId} = useFormikContext().values;
  const customerQuery = useResource(customerId && `/customers/${customerId}`);
  const customer = customerQuery.data;
  const listQuery = useResource(
    customer?.priceListId && `/price-lists/${customer.priceListId}`,
  );
  const taxCodes = useResource('/tax-codes', {params: {limit: MAX_PAGE_SIZE}})
    .data?.data;
  const prices = listQuery.data?.prices;
  const isMissing = Boolean(
    (customerId && !customer) || (customer?.priceListId && !prices),
  );
  const isLoading = isMissing && !customerQuery.error && !listQuery.error;
  const breaksByItemId = useMemo(
    () => indexRecords(prices ?? [], price => price.itemId),
    [prices],
  );

  const pricing = useMemo(
    () => ({
      isLoading,
      getUnitPrice: ({itemId, listPrice}, qty) =>
        isMissing
          ? null
          : getCustomerPrice(
              {priceBreaks: breaksByItemId.get(itemId), itemPrice: listPrice},
              qty,
            ),
      applyTaxes: document =>
        applyTaxCodes(document, {
          customer,
          taxCodes: taxCodes ?? [],
          moneyScale,
          getItem: id => state.get('items', id),
        }),
    }),
    [
      isLoading,
      isMissing,
      breaksByItemId,
      customer,
      taxCodes,
      moneyScale,
      state,
    ],
  );
  return <LinePricingContext value={pricing}>{children}</LinePricingContext>;
}
