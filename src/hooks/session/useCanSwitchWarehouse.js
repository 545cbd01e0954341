import useFeatureUsage from './useFeatureUsage.js';
import useSession from './useSession.js';

export default function useCanSwitchWarehouse() {
  const isFeatureUsed = useFeatureUsage();
  return useSession().isPermitted('audit') && isFeatureUsed('warehouses');
}
