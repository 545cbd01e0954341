import {addDays, getMonthStart} from '@aisleworks/domain/common/dates.js';
import {dateRangeSchema} from '@aisleworks/domain/features/exchange/accounting.js';
import {getLastTwelveMonths} from '@aisleworks/domain/features/reports/figures.js';
import {useNavigation, useRoute} from '@react-navigation/native';
import {findKey, isEqual} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import {formatDate} from '../../utils/format.js';
import DialogButton from '../base/DialogButton.jsx';
import FilterChips from '../base/FilterChips.jsx';
import DateRangeFields, {getMonthToDate} from './DateRangeFields.jsx';
import FormDialog from './FormDialog.jsx';

/** Returns the `period` in the route's params `from` and `to`, or else `getDefault(today)`, with its `periodLabel`. */
export function usePeriod(getDefault = getMonthToDate) {
  const {t} = useTranslation('lists');
  const {today} = useWarehouse();
  const period =
    dateRangeSchema.safeParse(useRoute().params).data ?? getDefault(today);
  return {
    period,
    periodLabel: t('range.between', {
      from: formatDate(period.from),
      to: formatDate(period.to),
    }),
  };
}

/** Changes the `period` of `usePeriod`. */
export default function PeriodButton({period}) {
  const {t} = useTranslation('reports', {keyPrefix: 'period'});
  const navigation = useNavigation();
  const {today} = useWarehouse();
  const presets = {
    thisMonth: getMonthToDate(today),
    lastMonth: {
      from: getMonthStart(today, -1),
      to: addDays(getMonthStart(today), -1),
    },
    lastTwelveMonths: getLastTwelveMonths(today),
  };
  return (
    <DialogButton
      variant="outline"
      label={t('change')}
      renderDialog={onClose => (
        <FormDialog
          title={t('change')}
          submitLabel={t('show')}
          schema={dateRangeSchema}
          initialValues={period}
          onSubmit={values => navigation.setParams(values)}
          onClose={onClose}>
          {form => (
            <>
              <FilterChips
                isWrapped
                options={Object.keys(presets).map(value => ({
                  value,
                  label: t(value),
                }))}
                value={findKey(presets, preset => isEqual(preset, form.values))}
                onChange={name => form.setValues(presets[name])}
              />
              <DateRangeFields />
            </>
          )}
        </FormDialog>
      )}
    />
  );
}
