import {foldCase} from '@aisleworks/domain/common/codes.js';
import {
  binRangeSchema,
  expandBinRange,
  MAX_BIN_RANGE_SIZE,
} from '@aisleworks/domain/features/warehouses/binRange.js';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import AppText from '../../../components/base/AppText.jsx';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import Notice from '../../../components/base/Notice.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import FormScreen from '../../../components/form/FormScreen.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import useZodForm from '../../../hooks/records/useZodForm.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {sendWrite} from '../../../redux/api.js';
import {getErrorMessage} from '../../../utils/errorMessages.js';
import {formatQty} from '../../../utils/format.js';
import {showSuccessToast} from '../../../utils/toasts.js';
import BinUsageField from './BinUsageField.jsx';

const PREVIEW_EDGE_COUNT = 6;

/** Returns `{codes, existingBins}` or `{error}`, or `{}` while a code is missing. */
function previewRange(state, {firstCode, lastCode}) {
  const {data: binRange} = binRangeSchema.safeParse({firstCode, lastCode});
  const {codes, error} = binRange ? expandBinRange(binRange) : {};
  const existingBins = codes
    ?.flatMap(code => state.find('bins', 'code', foldCase(code)))
    .filter(bin => !bin.deleted);
  return {codes, existingBins, error};
}

function abbreviateCodes(codes) {
  return codes.length > 2 * PREVIEW_EDGE_COUNT
    ? [
        ...codes.slice(0, PREVIEW_EDGE_COUNT),
        '…',
        ...codes.slice(-PREVIEW_EDGE_COUNT),
      ]
    : codes;
}

/** Adds the missing bins of a range, and offers the bin actions for those that exist. */
export default function BinRangeScreen() {
  const {t} = useTranslation('manage', {keyPrefix: 'binRange'});
  const dispatch = useDispatch();
  const {state, warehouse} = useWarehouse();
  const form = useZodForm({
    schema: binRangeSchema,
    initialValues: {firstCode: '', lastCode: '', usage: 'pick'},
    async onSubmit(data) {
      const {createdCount} = await dispatch(
        sendWrite({url: '/bins/range', data}),
      );
      showSuccessToast(t('added', {count: createdCount}));
    },
  });
  const {codes, existingBins, error} = useMemo(
    () => previewRange(state, form.values),
    [state, form.values],
  );
  const missingCount = codes && codes.length - existingBins.length;

  return (
    <FormScreen
      form={form}
      title={t('title')}
      subtitle={warehouse.name}
      submitLabel={t('add', {count: missingCount ?? 0})}
      isSubmitDisabled={Boolean(error) || missingCount === 0}>
      <FieldRow>
        {['firstCode', 'lastCode'].map(name => (
          <TextField
            key={name}
            isCode
            name={name}
            autoCapitalize="characters"
            label={t(`${name}.label`)}
            placeholder={t(`${name}.placeholder`)}
          />
        ))}
      </FieldRow>
      <AppText variant="caption">
        {t('hint', {limit: formatQty(MAX_BIN_RANGE_SIZE)})}
      </AppText>
      {error && <Notice tone="warning" message={getErrorMessage(error)} />}
      {codes && (
        <Card
          title={t('preview')}
          actions={
            existingBins.length > 0 && (
              <ModuleSlot name="binActions" bins={existingBins} />
            )
          }>
          <QuantityStrip
            values={[
              [t('inRange'), codes.length],
              [t('existing'), existingBins.length],
              [t('missing'), missingCount],
            ]}
          />
          <View style={styles.codes}>
            {abbreviateCodes(codes).map(code => (
              <Badge key={code} label={code} />
            ))}
          </View>
        </Card>
      )}
      <BinUsageField />
      <NumberField name="aisle" inputMode="numeric" label={t('aisle')} />
      <FieldRow>
        <NumberField name="firstPosition" label={t('firstPosition')} />
        <NumberField name="lastPosition" label={t('lastPosition')} />
      </FieldRow>
      <AppText variant="caption">{t('positionHint')}</AppText>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  codes: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, overflow: 'hidden'},
});
