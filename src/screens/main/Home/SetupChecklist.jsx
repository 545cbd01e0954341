import {getAddressLines} from '@aisleworks/domain/common/address.js';
import {hasStorageBins} from '@aisleworks/domain/features/company/featureUsage.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppButton from '../../../components/base/AppButton.jsx';
import AppText from '../../../components/base/AppText.jsx';
import Card from '../../../components/base/Card.jsx';
import Icon from '../../../components/base/Icon.jsx';
import Touchable from '../../../components/base/Touchable.jsx';
import useResource from '../../../hooks/records/useResource.js';
import usePollingInterval from '../../../hooks/session/usePollingInterval.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {colors, metrics, tones} from '../../../utils/theme.js';

// `isDone` returns undefined while the server has not answered.
const SETUP_STEPS = [
  {
    name: 'company',
    screen: 'Company',
    isDone: ({company}) =>
      company && getAddressLines(company.address).length > 0,
  },
  {
    name: 'bins',
    screen: 'Bins',
    isDone: ({state}) => hasStorageBins(state),
  },
  {
    name: 'items',
    screen: 'Items',
    isDone: ({state}) => state.hasRecords('items'),
  },
  {
    name: 'stock',
    screen: 'AddStock',
    isDone: ({state}) => state.hasRecords('balances'),
  },
  {
    name: 'users',
    screen: 'Users',
    isOptional: true,
    isDone: ({users}) => users && users.length > 1,
  },
];

function useSetupSteps(pollingInterval) {
  const {state, company} = useWarehouse();
  const records = {
    state,
    company: useResource(`/companies/${company.id}`, {pollingInterval}).data,
    users: useResource('/users', {params: {limit: 2}, pollingInterval}).data
      ?.data,
  };
  return SETUP_STEPS.map(step => ({
    ...step,
    isComplete: step.isDone(records),
  }));
}

function ChecklistCard() {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  // A step can be done on another device.
  const steps = useSetupSteps(usePollingInterval(true));
  return (
    <Card
      title={t('setup.title')}
      subtitle={t('setup.progress', {
        count: steps.filter(step => step.isComplete).length,
        total: steps.length,
      })}
      actions={
        <AppButton
          isCompact
          variant="outline"
          icon="file-import-outline"
          label={t('exchange:import.fromFiles')}
          onPress={() => navigation.navigate('Import')}
        />
      }>
      {steps.map(({name, screen, isComplete}) => (
        <Touchable
          key={name}
          onPress={() => navigation.navigate(screen)}
          style={styles.step}>
          <Icon
            name={isComplete ? 'check-circle' : 'circle-outline'}
            color={isComplete ? tones.success.text : colors.muted}
          />
          <View style={styles.texts}>
            <AppText variant="strong">{t(`setup.${name}.title`)}</AppText>
            <AppText variant="caption">
              {t(isComplete ? 'setup.done' : `setup.${name}.hint`)}
            </AppText>
          </View>
          <Icon name="chevron-right" color={colors.muted} />
        </Touchable>
      ))}
    </Card>
  );
}

/** Leads a manager through a new warehouse's first steps, and disappears once the required ones are done. */
export default function SetupChecklist() {
  return (
    useSetupSteps().some(
      step => !step.isOptional && step.isComplete === false,
    ) && <ChecklistCard />
  );
}

const styles = StyleSheet.create({
  step: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: {flex: 1},
});
