import {layoutSchema} from '@aisleworks/domain/features/warehouses/layout.js';
import {
  buildWarehouseMap,
  getWarehouseMap,
} from '@aisleworks/domain/features/warehouses/warehouseMap.js';
import {compact} from 'es-toolkit';
import {useFormikContext} from 'formik';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod';
import AppButton from '../../../components/base/AppButton.jsx';
import AppText from '../../../components/base/AppText.jsx';
import ButtonRow from '../../../components/base/ButtonRow.jsx';
import Card from '../../../components/base/Card.jsx';
import IconButton from '../../../components/base/IconButton.jsx';
import Notice from '../../../components/base/Notice.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import WarehouseMap from '../../../components/map/WarehouseMap.jsx';
import RecordFormScreen from '../../../components/records/RecordFormScreen.jsx';
import useFormField from '../../../hooks/records/useFormField.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';

const formSchema = z.object({layout: layoutSchema});

function CrossAisleFields() {
  const {t} = useTranslation('manage', {keyPrefix: 'map'});
  const {
    value: positions,
    setValue,
    error,
  } = useFormField('layout.crossAislePositions');
  return (
    <>
      <SectionTitle>{t('crossAisles')}</SectionTitle>
      <AppText variant="caption">{t('crossAisleHint')}</AppText>
      {positions.map((position, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.field}>
            <NumberField
              name={`layout.crossAislePositions.${index}`}
              label={t('crossAisle', {number: index + 1})}
            />
          </View>
          <IconButton
            icon="close"
            label={t('removeCrossAisle', {number: index + 1})}
            onPress={() =>
              setValue(
                positions.filter((other, otherIndex) => otherIndex !== index),
              )
            }
          />
        </View>
      ))}
      {error ? <Notice tone="danger" message={error} /> : null}
      <ButtonRow>
        <AppButton
          isCompact
          variant="outline"
          icon="plus"
          label={t('addCrossAisle')}
          onPress={() => setValue([...positions, null])}
        />
      </ButtonRow>
    </>
  );
}

/** Shows the typed layout, or the stored one while a dimension is invalid. */
function LayoutPreview() {
  const {t} = useTranslation('manage');
  const {state, warehouse} = useWarehouse();
  const {layout} = useFormikContext().values;
  const map = useMemo(() => {
    const {data} = layoutSchema.safeParse({
      ...layout,
      crossAislePositions: compact(layout.crossAislePositions),
    });
    return buildWarehouseMap(state.list('bins'), data ?? warehouse.layout);
  }, [state, warehouse, layout]);
  return (
    <Card title={t('map.plan')}>
      <WarehouseMap map={map} />
    </Card>
  );
}

export default function WarehouseLayoutScreen() {
  const {t} = useTranslation();
  const {state, warehouse} = useWarehouse();
  const map = getWarehouseMap(state);
  return (
    <RecordFormScreen
      title={t('manage:map.editLayout')}
      url="/warehouses"
      id={warehouse.id}
      schema={formSchema}
      getInitialValues={({layout}) => ({
        layout: {...map.layout, crossAislePositions: [], ...layout},
      })}>
      {() => (
        <>
          <FieldRow>
            <NumberField
              name="layout.aisleLength"
              label={t('fields.aisleLength')}
            />
            <NumberField
              name="layout.aisleSpacing"
              label={t('fields.aisleSpacing')}
              hint={t('manage:map.spacingHint')}
            />
          </FieldRow>
          <SelectField
            name="layout.depotAisle"
            label={t('fields.depotAisle')}
            hint={t('manage:map.depotHint')}
            options={map.aisles.map(({aisle, name}) => ({
              value: aisle,
              label: t('manage:map.aisleName', {name}),
            }))}
          />
          <CrossAisleFields />
          <LayoutPreview />
        </>
      )}
    </RecordFormScreen>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: 4},
  field: {flex: 1},
});
