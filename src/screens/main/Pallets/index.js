import {listPallets} from '@aisleworks/domain/features/pallets/palletList.js';
import PalletScreen from './PalletScreen.jsx';

const permission = 'lookup';

export default {
  screens: [
    {
      name: 'Pallet',
      component: PalletScreen,
      permission,
      fallbackScreen: 'Home',
      requiredParams: ['code'],
    },
  ],
  scanTargets: [
    {
      permission,
      getRoute: ({kind, palletCode}) =>
        kind === 'pallet' && ['Pallet', {code: palletCode}],
    },
  ],
  searchKinds: [
    {
      kind: 'pallets',
      position: 85,
      icon: 'shipping-pallet',
      permission,
      listRecords: listPallets,
      listTexts: pallet => [pallet.id],
      describeRecord: ({id, binId}, {state}) => ({
        title: id,
        detail: state.get('bins', binId)?.code,
      }),
      getRoute: ({id}) => ['Pallet', {code: id}],
    },
  ],
};
