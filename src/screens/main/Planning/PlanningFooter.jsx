import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import useConfirm from '../../../hooks/session/useConfirm.js';
import useSession from '../../../hooks/session/useSession.js';
import {formatQty} from '../../../utils/format.js';
import NewPurchaseOrderButton from '../Purchasing/NewPurchaseOrderButton.jsx';

/** Drafts the selected rows of `planning` (`usePlanningList`), or else all that match `filters`. */
export default function PlanningFooter({planning, filters}) {
  const {t} = useTranslation('planning');
  const requestConfirmation = useConfirm();
  const {isOnline} = useSession();
  const {selectedIds = [], draftSuggestions, isDrafting} = planning;
  const count = planning.counts?.draftable ?? 0;
  const draftAllLabel = t('draft.all', {count, qty: formatQty(count)});

  async function draftAllSuggestions() {
    if (
      await requestConfirmation({
        title: draftAllLabel,
        message: t('draft.allMessage'),
        confirmLabel: t('draft.confirm'),
      })
    ) {
      draftSuggestions(filters);
    }
  }

  if (selectedIds.length > 0) {
    return (
      <>
        <AppButton
          variant="outline"
          label={t('clearSelection')}
          onPress={planning.clearSelection}
        />
        <AppButton
          label={t('draft.selected', {count: selectedIds.length})}
          disabled={!isOnline}
          isLoading={isDrafting}
          onPress={() => draftSuggestions({itemIds: selectedIds})}
        />
      </>
    );
  }
  return count > 0 ? (
    <AppButton
      label={draftAllLabel}
      disabled={!isOnline}
      isLoading={isDrafting}
      onPress={draftAllSuggestions}
    />
  ) : (
    <NewPurchaseOrderButton />
  );
}
