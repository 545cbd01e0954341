import {resolvePallet} from '@aisleworks/domain/scanning/resolveScan.js';
import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import AppDialog from '../../../components/base/AppDialog.jsx';
import AppText from '../../../components/base/AppText.jsx';
import useStableCallback from '../../../hooks/session/useStableCallback.js';
import {describeUnitCount} from '../../../utils/describeStock.js';

/** Starts a bin task in the route's `binId`, on its `palletCode` if any. Renders only to ask about scans elsewhere. */
export default function RequestedBinDialog({scan}) {
  const {t} = useTranslation('inventory', {keyPrefix: 'otherBin'});
  const navigation = useNavigation();
  const {binId: requestedBinId, palletCode} = useRoute().params ?? {};
  const [conflict, setConflict] = useState(null);

  function startLocation(bin) {
    const {state, draft} = scan.getContext();
    if (draft.palletCode || draft.lines.length > 0) {
      scan.clearDraft();
    }
    scan.applyResolution(
      palletCode ? resolvePallet(state, palletCode) : {kind: 'bin', bin},
    );
  }

  const openBin = useStableCallback(binId => {
    const {state, draft} = scan.getContext();
    const bin = state.get('bins', binId);
    if (bin && draft.lines.length === 0) {
      startLocation(bin);
    } else if (
      bin &&
      (draft.binId !== binId || (palletCode && palletCode !== draft.palletCode))
    ) {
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
      navigation.setParams({binId: undefined, palletCode: undefined});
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
  const code = palletCode ?? bin.code;

  function startRequestedBin() {
    setConflict(null);
    startLocation(bin);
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
          label={t('start', {code})}
          onPress={startRequestedBin}
        />
      }>
      <AppText>{t('message', {code, draftCode, units})}</AppText>
    </AppDialog>
  );
}
