import {ENTITIES} from '@aisleworks/domain/features/exchange/entities.js';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import Card from '../../../components/base/Card.jsx';
import ProgressBar from '../../../components/base/ProgressBar.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import ColumnsStep from './ColumnsStep.jsx';
import FileStep from './FileStep.jsx';
import ImportScreen from './ImportScreen.jsx';
import OutcomeStep from './OutcomeStep.jsx';
import useImport from './useImport.js';

const STEP_COMPONENTS = {
  file: FileStep,
  columns: ColumnsStep,
  preview: OutcomeStep,
  done: OutcomeStep,
};

export default function ImportFileScreen({navigation, route}) {
  const {t} = useTranslation('exchange');
  const entity = route.params?.entity;
  const importer = useImport(entity);
  const {step, progress} = importer;

  if (!ENTITIES.includes(entity)) {
    return <ImportScreen navigation={navigation} />;
  }
  const title = t(`entities.${entity}.title`);
  if (progress) {
    return (
      <Screen title={title} subtitle={t('import.title')}>
        <Card
          title={t(`progress.${progress.phase}`)}
          trailing={t('progress.percent', progress)}>
          <ProgressBar tone="info" value={progress.percent} max={100} />
          <AppText variant="caption">{t('progress.message')}</AppText>
        </Card>
      </Screen>
    );
  }
  const Step = STEP_COMPONENTS[step];
  return (
    <Step
      entity={entity}
      importer={importer}
      title={title}
      subtitle={t(`steps.${step}`)}
    />
  );
}
