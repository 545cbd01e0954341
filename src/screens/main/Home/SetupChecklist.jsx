import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppButton from '../../../components/base/AppButton.jsx';
import AppText from '../../../components/base/AppText.jsx';
import Card from '../../../components/base/Card.jsx';
import Icon from '../../../components/base/Icon.jsx';
import Touchable from '../../../components/base/Touchable.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {colors, metrics, tones} from '../../../utils/theme.js';

const SETUP_STEPS = [
  {
    name: 'bins',
    screen: 'Bins',
    isDone: state => state.list('bins').some(bin => bin.kind === 'storage'),
  },
  {name: 'items', screen: 'Items', isDone: state => state.hasRecords('items')},
  {
    name: 'stock',
    screen: 'AddStock',
    isDone: state => state.hasRecords('balances'),
  },
];

/** Leads a manager through a new warehouse's first steps, and disappears once they are done. */
export default function SetupChecklist() {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const {state} = useWarehouse();
  const steps = SETUP_STEPS.map(step => ({
    ...step,
    isComplete: step.isDone(state),
  }));
  if (steps.every(step => step.isComplete)) {
    return null;
  }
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

const styles = StyleSheet.create({
  step: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: {flex: 1},
});
