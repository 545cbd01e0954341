import {traceRoute} from '@aisleworks/domain/features/batches/routing/distances.js';
import {BIN_USAGES} from '@aisleworks/domain/ledger/bins.js';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors, metrics, tones} from '../../utils/theme.js';
import AppText from '../base/AppText.jsx';
import Touchable from '../base/Touchable.jsx';
import {buildMapGeometry, listStopMarkers, MARKER_SIZE} from './mapGeometry.js';
import MapMarker from './MapMarker.jsx';

const RACK_PAINTS = {
  pick: {fill: colors.border, stroke: colors.border},
  bulk: {fill: tones.warning.fill, stroke: tones.warning.text},
};

function Legend() {
  const {t} = useTranslation();
  return (
    <View style={styles.legend}>
      {BIN_USAGES.map(usage => (
        <View key={usage} style={styles.legendEntry}>
          <View
            style={[
              styles.swatch,
              {
                backgroundColor: RACK_PAINTS[usage].fill,
                borderColor: RACK_PAINTS[usage].stroke,
              },
            ]}
          />
          <AppText variant="caption">{t(`binUsages.${usage}`)}</AppText>
        </View>
      ))}
    </View>
  );
}

/**
 * Draws `map` (`getWarehouseMap`) from above. `stops`, `[{binId, isDone}]` in walking order, add a route
 * with numbered stops. With `onAislePress(aisle)`, the aisles are buttons and `selectedAisle` is marked.
 */
export default function WarehouseMap({
  map,
  stops = [],
  selectedAisle,
  onAislePress,
}) {
  const {t} = useTranslation('manage', {keyPrefix: 'map'});
  const [availableWidth, setAvailableWidth] = useState(0);
  const geometry = useMemo(
    () => buildMapGeometry(map, availableWidth),
    [map, availableWidth],
  );
  const {width, height, columnWidth, getX, getY, rackPaths} = geometry;
  const {layout, aisles, locationsByBinId} = map;
  const locatedStops = stops.map(({binId, isDone}) => ({
    ...locationsByBinId.get(binId),
    isDone,
  }));
  const routePath = `M${traceRoute(layout, locatedStops)
    .map(({aisle, position}) => `${getX(aisle)} ${getY(position)}`)
    .join('L')}`;
  const buildCrossAislePath = positions =>
    positions.map(position => `M0 ${getY(position)}H${width}`).join('');
  const Column = onAislePress ? Touchable : View;

  return (
    <View
      style={styles.container}
      onLayout={event => setAvailableWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        horizontal
        tabIndex={0}
        role="group"
        aria-label={
          stops.length > 0
            ? t('routeLabel', {
                codes: locatedStops.map(stop => stop.code).join(', '),
              })
            : t('title')
        }
        contentContainerStyle={styles.content}>
        <View style={{width, height}}>
          {aisles.map(({aisle, name}) => (
            <Column
              key={aisle}
              {...(onAislePress && {
                'aria-label': t('aisleName', {name}),
                'aria-pressed': aisle === selectedAisle,
                onPress: () => onAislePress(aisle),
              })}
              style={[
                styles.column,
                {left: getX(aisle) - columnWidth / 2, width: columnWidth},
                aisle === selectedAisle && styles.selectedColumn,
              ]}>
              <AppText variant="label" numberOfLines={1}>
                {name}
              </AppText>
            </Column>
          ))}
          <View aria-hidden style={styles.drawing}>
            <Svg width={width} height={height}>
              {BIN_USAGES.map(usage => (
                <Path
                  key={usage}
                  d={rackPaths[usage]}
                  strokeLinejoin="round"
                  {...RACK_PAINTS[usage]}
                />
              ))}
              <Path
                d={buildCrossAislePath(layout.crossAislePositions)}
                stroke={colors.surface}
                strokeWidth={12}
              />
              <Path
                d={buildCrossAislePath([
                  0,
                  ...layout.crossAislePositions,
                  layout.aisleLength,
                ])}
                stroke={tones.neutral.accent}
                strokeDasharray="4 4"
              />
              <Path
                d={routePath}
                fill="none"
                stroke={tones.info.accent}
                strokeWidth={3}
                strokeLinejoin="round"
              />
            </Svg>
          </View>
          <MapMarker
            x={getX(layout.depotAisle)}
            y={getY(0) + MARKER_SIZE + 2}
            label={t('depot')}
          />
          {listStopMarkers(geometry, locatedStops).map(marker => (
            <MapMarker key={marker.label} {...marker} />
          ))}
        </View>
      </ScrollView>
      {rackPaths.bulk ? <Legend /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: metrics.gap},
  content: {flexGrow: 1, justifyContent: 'center'},
  column: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    paddingTop: 8,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedColumn: {
    backgroundColor: colors.selection,
    borderColor: tones.info.accent,
  },
  drawing: {pointerEvents: 'none'},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: metrics.gutter,
  },
  legendEntry: {flexDirection: 'row', alignItems: 'center', gap: 6},
  swatch: {width: 14, height: 14, borderRadius: 2, borderWidth: 1},
});
