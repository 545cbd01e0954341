import {MAX_IMPORT_BYTES} from '@aisleworks/domain/common/limits.js';
import {getMediaType} from '@aisleworks/domain/features/exchange/importOptions.js';
import {createImportError} from '@aisleworks/domain/features/exchange/messages.js';
import {isEqual} from 'es-toolkit';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {v7 as createUuid} from 'uuid';
import useResource from '../../../hooks/records/useResource.js';
import useServices from '../../../hooks/session/useServices.js';
import {sendWrite} from '../../../redux/api.js';
import {sendRequest} from '../../../redux/requests.js';
import {FILE_TRANSFER_TIMEOUT_MS} from '../../../services/http/httpClient.js';
import {showErrorToast} from '../../../utils/toasts.js';

const PROGRESS_INTERVAL_MS = 500;
const INITIAL_STATE = {step: 'file'};

/**
 * The steps of an import: `file`, `columns`, `preview` and `done`. `outcome` is the server's result
 * for `file` and `options`, or the details of its refusal, which have `errors`. `progress` is
 * `{phase, percent}` while a request runs.
 */
export default function useImport(entity) {
  const dispatch = useDispatch();
  const {platform} = useServices();
  const [state, setState] = useState(INITIAL_STATE);
  const [upload, setUpload] = useState(null);
  const {data: serverProgress} = useResource(
    upload && `/imports/progress/${upload.progressId}`,
    {
      pollingInterval: PROGRESS_INTERVAL_MS,
    },
  );

  async function sendFile(file, options, dryRun) {
    const progressId = createUuid();
    setUpload({progressId, percent: 0});
    const config = {
      method: 'POST',
      url: `/imports/${entity}`,
      params: {
        ...options,
        mapping: JSON.stringify(options.mapping),
        dryRun,
        progressId,
        includeLayout: true,
      },
      headers: {'Content-Type': getMediaType(file.name)},
      data: file.body,
      // axios would serialize a native file reference as JSON.
      transformRequest: [],
      timeout: FILE_TRANSFER_TIMEOUT_MS,
      onUploadProgress: ({progress = 0}) =>
        setUpload(
          currentProgress =>
            currentProgress && {
              ...currentProgress,
              percent: Math.floor(progress * 100),
            },
        ),
    };
    try {
      return await dispatch(dryRun ? sendRequest(config) : sendWrite(config));
    } catch (error) {
      if (error.details?.layout) {
        return error.details;
      }
      throw error;
    } finally {
      setUpload(null);
    }
  }

  async function chooseFile() {
    try {
      const file = await platform.files.chooseSpreadsheet();
      if (file?.size > MAX_IMPORT_BYTES) {
        throw createImportError('FILE_TOO_LARGE');
      }
      if (file) {
        const outcome = await sendFile(file, {}, true);
        // A corrected file keeps the choices made for its predecessor.
        const listNames = result => [
          result?.layout.sheet,
          result?.layout.headers.map(({name}) => name),
        ];
        const hasSameHeaders = isEqual(
          listNames(outcome),
          listNames(state.outcome),
        );
        setState({
          step: 'columns',
          file,
          outcome,
          options: hasSameHeaders ? state.options : {},
        });
      }
    } catch (error) {
      setState({...state, step: 'file', error});
    }
  }

  async function runStep(step, options) {
    try {
      const outcome = await sendFile(state.file, options, step !== 'done');
      setState({
        ...state,
        step: outcome.errors && step === 'done' ? 'preview' : step,
        options,
        outcome,
      });
    } catch (error) {
      setState({...state, options});
      showErrorToast(error);
    }
  }

  const goToStep = step => setState({...state, step});
  const clientProgress =
    upload?.percent < 100
      ? {phase: 'uploading', percent: upload.percent}
      : {phase: 'checking', percent: 0};

  return {
    ...state,
    progress:
      upload && (serverProgress?.phase ? serverProgress : clientProgress),
    chooseFile,
    chooseSheet: sheet => runStep('columns', {sheet}),
    /** Without `options`, shows the dry run that was made when the file was chosen. */
    previewImport: options =>
      options ? runStep('preview', options) : goToStep('preview'),
    applyImport: () => runStep('done', state.options),
    editColumns: () => goToStep('columns'),
  };
}
