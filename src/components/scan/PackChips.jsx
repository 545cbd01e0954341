import {multiplyDecimals} from '@aisleworks/domain/common/decimal.js';
import {findPack, getPackCount} from '@aisleworks/domain/common/packs.js';
import {isNil} from 'es-toolkit';
import {useFormikContext} from 'formik';
import {formatQty} from '../../utils/format.js';
import FilterChips from '../base/FilterChips.jsx';

/** Returns the base units of a QuantityDialog's values, or `qty` as it is when that is not a number. */
export function getUnitQty(item, {qty, packName}) {
  const pack = findPack(item, packName);
  return pack && Number.isFinite(qty) ? multiplyDecimals(qty, pack.qty) : qty;
}

/** Chooses the form's `packName`, in which its `qty` counts. A typed number stays; an offered one is converted. */
export default function PackChips({item}) {
  const {values, initialValues, setValues} = useFormikContext();

  function choosePack(packName) {
    const isOffered =
      Number.isFinite(initialValues.qty) &&
      (isNil(values.qty) || getUnitQty(item, values) === initialValues.qty);
    const count =
      isOffered &&
      getPackCount(initialValues.qty, findPack(item, packName)?.qty ?? 1);
    const offeredQty = !packName || Number.isInteger(count) ? count : null;
    setValues({...values, packName, qty: isOffered ? offeredQty : values.qty});
  }

  return (
    <FilterChips
      isWrapped
      value={values.packName ?? null}
      onChange={choosePack}
      options={[
        {value: null, label: item.uom},
        ...item.packs.map(({name, qty}) => ({
          value: name,
          label: `${name} (${formatQty(qty)})`,
        })),
      ]}
    />
  );
}
