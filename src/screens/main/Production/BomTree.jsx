import {listTreeRows} from '@aisleworks/domain/features/production/bomTree.js';
import {useNavigation} from '@react-navigation/native';
import {pick, xor} from 'es-toolkit';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/base/AppText.jsx';
import IconButton from '../../../components/base/IconButton.jsx';
import Notice from '../../../components/base/Notice.jsx';
import Touchable from '../../../components/base/Touchable.jsx';
import FigureStrip from '../../../components/layout/FigureStrip.jsx';
import PageLines from '../../../components/pages/PageLines.jsx';
import RecordLink from '../../../components/pages/RecordLink.jsx';
import useResource from '../../../hooks/records/useResource.js';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import {getErrorMessage} from '../../../utils/errorMessages.js';
import {
  formatQty,
  formatQtyWithUnit,
  joinDetails,
} from '../../../utils/format.js';
import {colors, metrics} from '../../../utils/theme.js';

const INDENT_WIDTH = 14;
const MAX_INDENT_DEPTH = 5;

const getIndent = ({depth}) =>
  Math.min(depth - 1, MAX_INDENT_DEPTH) * INDENT_WIDTH;

function ExpandButton({row: {node}, isExpanded, onToggle}) {
  const {t} = useTranslation('production');
  return node.lines.length > 0 ? (
    <IconButton
      icon={isExpanded ? 'chevron-down' : 'chevron-right'}
      label={t(isExpanded ? 'bom.collapse' : 'bom.expand', {sku: node.sku})}
      onPress={onToggle}
    />
  ) : null;
}

function TreeCell({row, ...expansion}) {
  return (
    <View style={[styles.cell, {marginLeft: getIndent(row)}]}>
      <View style={styles.expander}>
        <ExpandButton row={row} {...expansion} />
      </View>
      <View style={styles.link}>
        <RecordLink
          numberOfLines={1}
          text={row.sku}
          screen="Item"
          params={{id: row.node.itemId}}
        />
      </View>
    </View>
  );
}

function TreeRow({row, ...expansion}) {
  const {t} = useTranslation('production');
  const navigation = useNavigation();
  const formatAmount = useMoneyFormatter();
  const {itemId, sku, itemName, uom, lines} = row.node;
  return (
    <View style={[styles.row, {marginLeft: getIndent(row)}]}>
      <ExpandButton row={row} {...expansion} />
      <Touchable
        style={[styles.body, lines.length === 0 && styles.leaf]}
        onPress={() => navigation.push('Item', {id: itemId})}>
        <View style={styles.names}>
          <AppText variant="strong">{itemName}</AppText>
          <AppText variant="caption">
            {joinDetails(
              sku,
              row.depth > 1 &&
                t('bom.perParent', {
                  qty: formatQty(row.qtyPer),
                  sku: row.parentSku,
                }),
            )}
          </AppText>
        </View>
        <View style={styles.figures}>
          <AppText variant="strong">{formatQtyWithUnit(row.qty, uom)}</AppText>
          {row.totalCost !== undefined && (
            <AppText variant="caption">{formatAmount(row.totalCost)}</AppText>
          )}
        </View>
      </Touchable>
    </View>
  );
}

function listFirstLevelRows({lines}) {
  return lines.map(line => ({
    key: line.id,
    depth: 1,
    qty: line.qtyPer,
    node: {...line, itemId: line.componentItemId, lines: []},
  }));
}

/** The components of `bom` for one unit. A sub-assembly expands into its released revision. */
export default function BomTree({bom}) {
  const {t} = useTranslation('production');
  const formatAmount = useMoneyFormatter();
  const [expandedKeys, setExpandedKeys] = useState([]);
  const query = useResource(`/bom-revisions/${bom.id}/tree`);
  const [root, ...rows] = useMemo(
    () => (query.data ? listTreeRows(query.data, expandedKeys) : []),
    [query.data, expandedKeys],
  );
  const hasCycle = query.error?.code === 'BOM_CYCLE';
  const treeQuery = hasCycle
    ? {data: listFirstLevelRows(bom)}
    : {...query, data: root && rows};
  const getRowProps = row => ({
    row,
    isExpanded: expandedKeys.includes(row.key),
    onToggle: () => setExpandedKeys(keys => xor(keys, [row.key])),
  });
  return (
    <PageLines
      title={t('components')}
      query={{
        ...treeQuery,
        data: treeQuery.data?.map(row => ({
          ...row,
          ...pick(row.node, ['sku', 'itemName']),
        })),
      }}
      columns={[
        {
          name: 'sku',
          width: 200,
          render: row => <TreeCell {...getRowProps(row)} />,
        },
        {name: 'itemName', width: 240},
        {
          name: 'qty',
          type: 'number',
          width: 110,
          render: row => formatQtyWithUnit(row.qty, row.node.uom),
        },
        {
          name: 'totalCost',
          label: t('bom.cost'),
          type: 'money',
          permission: 'viewCosts',
        },
      ]}
      getKey={row => row.key}
      renderRecord={row => <TreeRow {...getRowProps(row)} />}
      header={
        <>
          {hasCycle && (
            <Notice
              tone="danger"
              title={t('bom.cycleTitle')}
              message={getErrorMessage(query.error)}
            />
          )}
          {!hasCycle && root?.totalCost !== undefined && (
            <FigureStrip
              values={[[t('bom.rolledUpCost'), formatAmount(root.totalCost)]]}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: metrics.gap,
    paddingVertical: metrics.gap,
    paddingRight: metrics.gutter,
  },
  cell: {flexDirection: 'row', alignItems: 'center'},
  expander: {minWidth: metrics.denseControlHeight},
  link: {flexShrink: 1},
  leaf: {paddingLeft: metrics.gutter},
  names: {flex: 1},
  figures: {maxWidth: '50%', alignItems: 'flex-end'},
});
