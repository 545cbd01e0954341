import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROW_COUNT,
} from '@aisleworks/domain/common/limits.js';
import {ENTITY_COLUMNS} from '@aisleworks/domain/features/exchange/entities.js';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import AppText from '../../../components/base/AppText.jsx';
import Card, {CardGridContext} from '../../../components/base/Card.jsx';
import EmptyState from '../../../components/base/EmptyState.jsx';
import Notice from '../../../components/base/Notice.jsx';
import FieldFrame from '../../../components/form/FieldFrame.jsx';
import Columns from '../../../components/layout/Columns.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import useDownload from '../../../hooks/records/useDownload.js';
import useLayout from '../../../hooks/session/useLayout.js';
import useSession from '../../../hooks/session/useSession.js';
import {getErrorMessage} from '../../../utils/errorMessages.js';
import {formatQty} from '../../../utils/format.js';
import ColumnGuide from './ColumnGuide.jsx';
import {ENTITY_ICONS} from './entityIcons.js';
import QuestionCard from './QuestionCard.jsx';

const LIMITS = {
  rowCount: formatQty(MAX_IMPORT_ROW_COUNT),
  megabytes: MAX_IMPORT_BYTES / 1024 / 1024,
};

export default function FileStep({entity, importer, ...screenProps}) {
  const {t} = useTranslation('exchange');
  const {isOnline} = useSession();
  const {isWide} = useLayout();
  const {downloadFile, isDownloading} = useDownload();
  const columnLabels = Object.keys(ENTITY_COLUMNS[entity]).map(column =>
    t(`columns.${column}`),
  );
  const chooseAction = {
    icon: 'file-upload-outline',
    label: t('file.choose'),
    disabled: !isOnline,
    onPress: importer.chooseFile,
  };
  return (
    <Screen
      {...screenProps}
      isFullWidth
      footer={!isWide && <AppButton {...chooseAction} />}>
      {importer.error ? (
        <Notice
          tone="danger"
          title={t('file.unreadable')}
          message={getErrorMessage(importer.error)}
        />
      ) : null}
      {importer.error?.details?.questions?.map(name => (
        <QuestionCard key={name} name={name} onAnswer={importer.readLayout} />
      ))}
      <Columns weights={[2, 3]}>
        <CardGridContext value={false}>
          <Card title={t('file.title')} subtitle={t('file.limits', LIMITS)}>
            {isWide && (
              <EmptyState icon={ENTITY_ICONS[entity]} action={chooseAction} />
            )}
            <AppText>{t(`entities.${entity}.help`)}</AppText>
            <AppText>{t('file.assurance')}</AppText>
          </Card>
          <Card
            title={t('file.templateTitle')}
            subtitle={t('file.templateHint')}
            actions={
              <AppButton
                isCompact
                variant="outline"
                icon="download-outline"
                label={t('file.template')}
                disabled={!isOnline}
                isLoading={isDownloading}
                onPress={() =>
                  downloadFile(`/imports/${entity}/template`, {
                    name: `${entity}-template.csv`,
                  })
                }
              />
            }>
            {!isWide && (
              <FieldFrame label={t('mapping.title')}>
                <AppText>{columnLabels.join(', ')}</AppText>
              </FieldFrame>
            )}
          </Card>
        </CardGridContext>
        {isWide && <ColumnGuide entity={entity} />}
      </Columns>
    </Screen>
  );
}
