import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import AppDialog from '../../../components/base/AppDialog.jsx';
import AppText from '../../../components/base/AppText.jsx';
import useStableCallback from '../../../hooks/session/useStableCallback.js';
import {describeUnitCount} from '../../../utils/describeStock.js';

/** Starts a bin task in the bin of the route's `binId`. Renders only to ask about scans in another bin. */
export default function RequestedBinDialog({scan}) {
  const {t} = useTranslation('inventory', {keyPrefix: 'otherBin'});
  const navigation = useNavigation();
  const requestedBinId = useRoute().params?.binId;
  const [conflict, setConflict] = useState(null);

  const openBin = useStableCallback(binId => {
    const {state, draft} = scan.getContext();
    const bin = state.get('bins', binId);
    if (bin && draft.lines.length === 0) {
      scan.applyResolution({kind: 'bin', bin});
    } else if (bin && draft.binId !== binId) {
      setConflict({
        bin,
        draftCode: state.get('bins', draft.binId)?.code,
        units: describeUnitCount(draft.lines, state),
      });
    }
  });
  useEffect(() => {
    if (requestedBinId) {
      openBin(requestedBinId);
    }
  }, [requestedBinId, openBin]);

  // A reload or a reopened draft uses the route again, so it must not name a bin that the task has left.
  const clearStaleRequest = useStableCallback(() => {
    if (requestedBinId && scan.getContext().draft.binId !== requestedBinId) {
      navigation.setParams({binId: undefined});
    }
  });
  useEffect(clearStaleRequest, [
    clearStaleRequest,
    requestedBinId,
    scan.draft.binId,
  ]);

  if (!conflict) {
    return null;
  }
  const {bin, draftCode, units} = conflict;

  function startRequestedBin() {
    setConflict(null);
    scan.clearDraft();
    scan.applyResolution({kind: 'bin', bin});
  }

  return (
    <AppDialog
      title={t('title', {draftCode})}
      closeLabel={t('resume', {draftCode})}
      onClose={() => setConflict(null)}
      actions={
        <AppButton
          isCompact
          variant="danger"
          label={t('start', {code: bin.code})}
          onPress={startRequestedBin}
        />
      }>
      <AppText>{t('message', {code: bin.code, draftCode, units})}</AppText>
    </AppDialog>
  );
}
