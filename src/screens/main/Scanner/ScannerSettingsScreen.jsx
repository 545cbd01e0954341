import {gs1SeparatorField} from '@aisleworks/domain/scanning/parseScan.js';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {z} from 'zod';
import AppButton from '../../../components/base/AppButton.jsx';
import AppText from '../../../components/base/AppText.jsx';
import Card, {CardGridContext} from '../../../components/base/Card.jsx';
import Checkbox from '../../../components/base/Checkbox.jsx';
import FilterChips from '../../../components/base/FilterChips.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import TextField from '../../../components/form/TextField.jsx';
import Columns from '../../../components/layout/Columns.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import useScannerStatus from '../../../hooks/scan/useScannerStatus.js';
import useServices from '../../../hooks/session/useServices.js';
import {selectIsSoundOn} from '../../../redux/feedback.js';
import {SCAN_SOURCES} from '../../../redux/scannerSettings.js';
import {updateSettings} from '../../../redux/settingsSlice.js';
import ScanTest from './ScanTest.jsx';

const separatorSchema = z.object({gs1Separator: gs1SeparatorField});

export default function ScannerSettingsScreen() {
  const {t} = useTranslation('scan');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isSoundOn = useSelector(selectIsSoundOn);
  const {openSettings} = useServices().platform.camera;
  const {
    scanSource,
    gs1Separator,
    isSledConnected,
    cameraPermission,
    closeCamera,
  } = useScannerStatus();
  const [isEditingSeparator, setIsEditingSeparator] = useState(false);

  function chooseSource(source) {
    dispatch(updateSettings({scanSource: source}));
    if (source !== 'camera') {
      closeCamera();
    }
  }

  return (
    <Screen
      isFullWidth
      worksOffline
      title={t('settings.title')}
      footer={
        <AppButton
          variant="outline"
          icon="cellphone-check"
          label={t('check.title')}
          onPress={() => navigation.navigate('DeviceCheck')}
        />
      }>
      <Columns>
        <>
          <SectionTitle>{t('settings.source')}</SectionTitle>
          <FilterChips
            options={SCAN_SOURCES.map(value => ({
              value,
              label: t(`settings.sources.${value}`),
            }))}
            value={scanSource}
            onChange={chooseSource}
          />
          <AppText variant="caption">
            {t(`settings.sourceHints.${scanSource}`)}
          </AppText>
          <Card
            actions={
              <>
                <AppButton
                  isCompact
                  variant="outline"
                  label={t('settings.changeSeparator')}
                  onPress={() => setIsEditingSeparator(true)}
                />
                {cameraPermission === 'denied' && openSettings ? (
                  <AppButton
                    isCompact
                    variant="outline"
                    label={t('camera.allow')}
                    onPress={openSettings}
                  />
                ) : null}
              </>
            }>
            <KeyValueRow
              label={t('settings.sources.sled')}
              value={t(
                isSledConnected
                  ? 'settings.sledConnected'
                  : 'settings.sledDisconnected',
              )}
            />
            <KeyValueRow
              label={t('settings.sources.camera')}
              value={t(`settings.permissions.${cameraPermission}`)}
            />
            <KeyValueRow label={t('settings.separator')} value={gs1Separator} />
          </Card>
          <Checkbox
            label={t('settings.sound')}
            hint={t('settings.soundHint')}
            isChecked={isSoundOn}
            onChange={isChecked =>
              dispatch(updateSettings({isSoundOn: isChecked}))
            }
          />

          <SectionTitle>{t('test.title')}</SectionTitle>
          <ScanTest />
        </>
        <CardGridContext value={false}>
          <ModuleSlot name="scannerSettingsSections" />
        </CardGridContext>
      </Columns>

      {isEditingSeparator && (
        <FormDialog
          title={t('settings.changeSeparator')}
          schema={separatorSchema}
          initialValues={{gs1Separator}}
          submitLabel={t('common:save')}
          onSubmit={values => dispatch(updateSettings(values))}
          onClose={() => setIsEditingSeparator(false)}>
          <TextField
            isCode
            autoFocus
            name="gs1Separator"
            label={t('settings.separator')}
            hint={t('settings.separatorHint')}
          />
        </FormDialog>
      )}
    </Screen>
  );
}
