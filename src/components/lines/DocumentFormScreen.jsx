import {useNavigation} from '@react-navigation/native';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useLayout from '../../hooks/session/useLayout.js';
import AppButton from '../base/AppButton.jsx';
import Surface from '../layout/Surface.jsx';
import RecordFormScreen from '../records/RecordFormScreen.jsx';
import DocumentTotals from './DocumentTotals.jsx';
import LinesField from './LinesField.jsx';
import {saveOnShortcut} from './saveOnShortcut.js';
import {hasPendingDefaults} from './useLineDefaults.js';

/**
 * A RecordFormScreen for a document whose lines have the `declaration` (see lineColumns.jsx).
 * `renderHeader` renders the fields above them, and `renderTerms` those below, in place of `children`.
 * `PricingProvider` supplies a LinePricingContext.
 */
export default function DocumentFormScreen({
  declaration,
  renderHeader,
  renderTerms,
  PricingProvider = Fragment,
  ...formProps
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isWide} = useLayout();
  const {getPricing, listField = 'lines'} = declaration;
  const totals = getPricing && (
    <PricingProvider>
      <DocumentTotals getPricing={getPricing} />
    </PricingProvider>
  );
  return (
    <RecordFormScreen
      isFullWidth
      isIncomplete={values => hasPendingDefaults(values[listField])}
      footer={
        isWide ? (
          <AppButton
            variant="outline"
            label={t('discard')}
            onPress={navigation.goBack}
          />
        ) : (
          totals
        )
      }
      {...formProps}>
      {context => (
        <View
          style={styles.stack}
          onKeyDown={event => saveOnShortcut(event, context.form)}>
          <Surface>{renderHeader(context)}</Surface>
          <PricingProvider>
            <LinesField declaration={declaration} />
          </PricingProvider>
          <View style={isWide && styles.row}>
            <View style={isWide && styles.terms}>
              {renderTerms && <Surface>{renderTerms(context)}</Surface>}
            </View>
            {isWide && totals}
          </View>
        </View>
      )}
    </RecordFormScreen>
  );
}

const styles = StyleSheet.create({
  stack: {gap: 12},
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: 12},
  terms: {flex: 1},
});
