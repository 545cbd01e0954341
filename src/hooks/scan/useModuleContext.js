import {useTranslation} from 'react-i18next';
import useSession from '../session/useSession.js';
import useWarehouse from '../session/useWarehouse.js';
import useScanRoute from './useScanRoute.js';

/** Returns the context of the functions in the modules' `searchKinds` and `homePanels`. */
export default function useModuleContext() {
  const {t} = useTranslation();
  const {isPermitted} = useSession();
  const {state, today, warehouse} = useWarehouse();
  const getScanRoute = useScanRoute();
  return {
    t,
    state,
    today,
    warehouseId: warehouse.id,
    isPermitted,
    getScanRoute: resolution => getScanRoute(resolution, state),
  };
}
