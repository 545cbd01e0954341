import {normalizePalletCode} from '@aisleworks/domain/common/codes.js';
import {resolvePallet} from '@aisleworks/domain/scanning/resolveScan.js';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import LocationPage from '../Items/LocationPage.jsx';

export default function PalletScreen({navigation, route: {params}}) {
  const {t} = useTranslation('items', {keyPrefix: 'pallet'});
  const {state} = useWarehouse();
  const {palletCode, palletBin: bin} = resolvePallet(
    state,
    normalizePalletCode(params.code),
  );
  return (
    <LocationPage
      bin={bin}
      palletCode={palletCode}
      params={params}
      title={palletCode}
      subtitle={bin ? t('inBin', {code: bin.code}) : t('title')}
      extraActions={
        <>
          {bin && (
            <AppButton
              isCompact
              variant="outline"
              label={t('openBin')}
              onPress={() => navigation.push('Bin', {id: bin.id})}
            />
          )}
          <ModuleSlot
            key={palletCode}
            name="palletActions"
            palletCode={palletCode}
          />
        </>
      }
      empty={{
        icon: 'shipping-pallet',
        title: t('empty'),
        message: t('emptyHint'),
      }}
    />
  );
}
