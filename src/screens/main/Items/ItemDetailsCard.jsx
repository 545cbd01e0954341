import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/base/AppText.jsx';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import ImageEditor from '../../../components/images/ImageEditor.jsx';
import {getPhotoProps} from '../../../components/images/ItemThumbnail.jsx';
import StoredImage from '../../../components/images/StoredImage.jsx';
import DetailGrid from '../../../components/layout/DetailGrid.jsx';
import RecordLink from '../../../components/pages/RecordLink.jsx';
import RecordLinkRow from '../../../components/pages/RecordLinkRow.jsx';
import {buildSupplierLink} from '../../../components/pages/subjects.js';
import useResource from '../../../hooks/records/useResource.js';
import useFeatureUsage from '../../../hooks/session/useFeatureUsage.js';
import useLayout from '../../../hooks/session/useLayout.js';
import useRouteBuilder from '../../../hooks/session/useRouteBuilder.js';
import useSession from '../../../hooks/session/useSession.js';
import {formatQty} from '../../../utils/format.js';
import {metrics} from '../../../utils/theme.js';
import RevisionRow from './RevisionRow.jsx';

/** The screens that take an `itemId`. */
const LINK_LABEL_KEYS = {
  Quotes: 'sales:lists.Quotes',
  SalesOrders: 'sales:lists.SalesOrders',
  PurchaseOrders: 'purchasing:title',
  WorkOrders: 'production:title',
  Bom: 'production:bom.title',
};

/** An item's photo, master data and links to its documents. Offline, it has the fields of the replica. */
export default function ItemDetailsCard({item}) {
  const {t} = useTranslation();
  const {isWide} = useLayout();
  const {isPermitted} = useSession();
  const buildRoute = useRouteBuilder();
  const details = {...useResource(`/items/${item.id}`).data, ...item};
  const renderRow = (field, value = details[field]) => (
    <KeyValueRow label={t(`fields.${field}`)} value={value || null} />
  );
  const photoProps = getPhotoProps(item);
  // With production, the item has a button for its bill of materials.
  const omittedScreen = useFeatureUsage()('production') ? 'Bom' : 'WorkOrders';
  return (
    <Card title={t('fields.details')}>
      <View style={[styles.stack, isWide && styles.row]}>
        <View style={[styles.stack, isWide && styles.fill]}>
          {details.description ? (
            <AppText>{details.description}</AppText>
          ) : null}
          <DetailGrid>
            {renderRow('category')}
            {renderRow('barcode')}
            {renderRow('uom')}
            {renderRow(
              'kind',
              item.kind === 'service' && t('itemKinds.service'),
            )}
            {renderRow(
              'packs',
              item.packs
                .map(({name, qty}) => `${name} (${formatQty(qty)})`)
                .join(', '),
            )}
            {renderRow('taxCodeName')}
            {renderRow('weightKg', item.weightKg && formatQty(item.weightKg))}
            <RevisionRow item={item} />
            {renderRow('reorderPoint', formatQty(item.reorderPoint))}
            {renderRow('leadTimeDays')}
            {renderRow('warrantyMonths')}
            {renderRow('supplierCode')}
            <RecordLinkRow {...buildSupplierLink(details)} />
          </DetailGrid>
          <View style={styles.links}>
            {Object.entries(LINK_LABEL_KEYS)
              .filter(
                ([screen]) => screen !== omittedScreen && buildRoute(screen),
              )
              .map(([screen, labelKey]) => (
                <RecordLink
                  key={screen}
                  text={t(labelKey)}
                  screen={screen}
                  params={{itemId: item.id}}
                />
              ))}
          </View>
        </View>
        {isPermitted('manage') ? (
          <ImageEditor kind="photo" {...photoProps} />
        ) : (
          <StoredImage {...photoProps} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: {gap: metrics.gutter},
  row: {flexDirection: 'row'},
  fill: {flex: 1},
  links: {flexDirection: 'row', flexWrap: 'wrap', columnGap: metrics.gutter},
});
