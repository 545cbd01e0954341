import {useTranslation} from 'react-i18next';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';

/** A QuantityStrip of `quantities`: `{labelKey: qty}`. */
export default function ReturnQuantities({quantities}) {
  const {t} = useTranslation('returns');
  return (
    <QuantityStrip
      values={Object.entries(quantities).map(([key, qty]) => [
        t(`quantities.${key}`),
        qty,
      ])}
    />
  );
}
