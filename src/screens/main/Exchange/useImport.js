import {MAX_IMPORT_BYTES} from '@aisleworks/domain/common/limits.js';
import {getMediaType} from '@aisleworks/domain/features/exchange/importOptions.js';
import {createImportError} from '@aisleworks/domain/features/exchange/messages.js';
import {isEqual, pick} from 'es-toolkit';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {v7 as createUuid} from 'uuid';
import useDownload from '../../../hooks/records/useDownload.js';
import useResource from '../../../hooks/records/useResource.js';
import useServices from '../../../hooks/session/useServices.js';
import {sendWrite} from '../../../redux/api.js';
import {sendRequest} from '../../../redux/requests.js';
import {
  FILE_TRANSFER_TIMEOUT_MS,
  isTransientError,
} from '../../../services/http/httpClient.js';
import {showErrorToast} from '../../../utils/toasts.js';

const PROGRESS_INTERVAL_MS = 500;
const INITIAL_STATE = {step: 'file'};

/** The choices that a corrected file with the same headers keeps from its predecessor. */
const INHERITED_OPTIONS = [
  'mapping',
  'fixedValues',
  'decimalSeparator',
  'dateOrder',
];

function buildUploadConfig(file, options) {
  return {
    method: 'POST',
    params: {
      ...options,
      mapping: JSON.stringify(options.mapping),
      fixedValues: JSON.stringify(options.fixedValues),
    },
    headers: {'Content-Type': getMediaType(file.name)},
    data: file.body,
    // axios would serialize a native file reference as JSON.
    transformRequest: [],
    timeout: FILE_TRANSFER_TIMEOUT_MS,
  };
}

const listLayoutNames = outcome => [
  outcome?.layout.sheet,
  outcome?.layout.headers.map(({name}) => name),
];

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
  const {downloadFile, isDownloading} = useDownload();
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
      ...buildUploadConfig(file, {
        ...options,
        dryRun,
        progressId,
        includeLayout: true,
      }),
      url: `/imports/${entity}`,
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

  /** Checks `file` for the columns step. A file that cannot be read stays on the file step, as `unreadableFile`. */
  async function readFile(file, options) {
    try {
      const outcome = await sendFile(file, options, true);
      const inheritedOptions = isEqual(
        listLayoutNames(outcome),
        listLayoutNames(state.outcome),
      )
        ? pick(state.options, INHERITED_OPTIONS)
        : {};
      setState({
        step: 'columns',
        file,
        outcome,
        options: {...inheritedOptions, ...options},
      });
    } catch (error) {
      if (state.step === 'columns' && isTransientError(error)) {
        showErrorToast(error);
      } else {
        setState({...state, step: 'file', error, unreadableFile: file});
      }
    }
  }

  async function chooseFile() {
    try {
      const file = await platform.files.chooseSpreadsheet();
      if (file?.size > MAX_IMPORT_BYTES) {
        throw createImportError('FILE_TOO_LARGE');
      }
      if (file) {
        await readFile(file, {});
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
    /** Reads the file again with another `sheet`, `encoding` or `headerRow`. */
    readLayout: options =>
      readFile(state.unreadableFile ?? state.file, options),
    /** Without `options`, shows the dry run that was made when the file was chosen. */
    previewImport: options =>
      options ? runStep('preview', options) : goToStep('preview'),
    revisePreview: changes =>
      runStep('preview', {...state.options, ...changes}),
    isDownloading,
    downloadRefusedRows: () =>
      downloadFile(`/imports/${entity}/refused-rows`, {
        name: `${entity}-refused.csv`,
        ...buildUploadConfig(state.file, state.options),
      }),
    applyImport: () => runStep('done', state.options),
    editColumns: () => goToStep('columns'),
  };
}
