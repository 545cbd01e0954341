import {useTranslation} from 'react-i18next';
import {version} from '../../../../package.json';
import AppButton from '../../../components/base/AppButton.jsx';
import {CardGridContext} from '../../../components/base/Card.jsx';
import CardGrid from '../../../components/layout/CardGrid.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import DeviceCheckCard from '../../../components/scan/DeviceCheckCard.jsx';
import ScanBar from '../../../components/scan/ScanBar.jsx';
import useServices from '../../../hooks/session/useServices.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {selectOpenEntries} from '../../../redux/queue/queueSlice.js';
import {formatFullTimestamp, joinDetails} from '../../../utils/format.js';
import {showErrorToast} from '../../../utils/toasts.js';
import useDeviceChecks from './useDeviceChecks.js';

export default function DeviceCheckScreen() {
  const {t} = useTranslation('scan', {keyPrefix: 'check'});
  const {platform, store} = useServices();
  const {warehouse} = useWarehouse();
  const {runners, ...checkProps} = useDeviceChecks();

  function shareReport() {
    const state = store.getState();
    const header = t('reportHeader', {
      version,
      time: formatFullTimestamp(Date.now()),
      deviceName: platform.deviceName,
      serverUrl: state.auth.serverUrl,
      warehouseName: warehouse.name,
      unsentCount: selectOpenEntries(state).length,
    });
    const lines = Object.entries(checkProps.results).map(
      ([name, {status, detail}]) =>
        `${t(`${name}.title`)}: ${joinDetails(t(`statuses.${status}`), detail)}`,
    );
    platform
      .shareText({
        title: t('reportTitle'),
        text: [header, '', ...lines].join('\n'),
      })
      .catch(showErrorToast);
  }

  return (
    <Screen
      isFullWidth
      worksOffline
      title={t('title')}
      footer={
        <AppButton
          icon="share-variant-outline"
          label={t('share')}
          onPress={shareReport}
        />
      }>
      <ScanBar prompt={t('prompt')} />
      <CardGridContext value>
        <CardGrid minWidth={340}>
          <DeviceCheckCard name="sled" {...checkProps} />
          <DeviceCheckCard name="camera" {...checkProps} />
          <DeviceCheckCard
            name="sound"
            runCheck={runners.sound}
            {...checkProps}
          />
          <ModuleSlot name="deviceChecks" {...checkProps} />
          <DeviceCheckCard
            name="storage"
            runCheck={runners.storage}
            {...checkProps}
          />
          <DeviceCheckCard
            name="clock"
            runCheck={runners.clock}
            {...checkProps}
          />
        </CardGrid>
      </CardGridContext>
    </Screen>
  );
}
