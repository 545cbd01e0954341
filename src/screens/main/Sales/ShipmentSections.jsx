import {keyBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import {formatQty} from '../../../utils/format.js';
import OrderStockCard from './OrderStockCard.jsx';

const INITIAL_CARTON_COUNT = 12;

/** The cartons and the returns of `order`. */
export default function ShipmentSections({order: {lines, cartons, returns}}) {
  const {t} = useTranslation('sales');
  const [cartonCount, setCartonCount] = useState(INITIAL_CARTON_COUNT);
  const linesByItemId = keyBy(lines, line => line.itemId);
  return (
    <>
      {cartons.length > 0 && (
        <>
          <SectionTitle>{t('fulfilment:cartons')}</SectionTitle>
          <FieldRow minWidth={280}>
            {cartons.slice(0, cartonCount).map(carton => (
              <OrderStockCard
                key={carton.id}
                title={carton.number}
                subtitle={carton.trackingNo}
                trailing={t('fulfilment:pack.kilograms', {
                  weight: formatQty(carton.weightKg),
                })}
                stock={carton.lines}
                linesByItemId={linesByItemId}
              />
            ))}
          </FieldRow>
        </>
      )}
      {cartons.length > cartonCount && (
        <AppButton
          isCompact
          variant="outline"
          label={t('common:showMore')}
          onPress={() => setCartonCount(cartonCount * 2)}
        />
      )}
      {returns.length > 0 && (
        <>
          <SectionTitle>{t('order.returns')}</SectionTitle>
          <OrderStockCard stock={returns} linesByItemId={linesByItemId} />
        </>
      )}
    </>
  );
}
