import {deriveEditedLine} from '@aisleworks/domain/features/pricing/editedLines.js';
import {identity, memoize} from 'es-toolkit';
import {useContext, useMemo} from 'react';
import {LinePricingContext} from './lineContexts.js';

/** Returns `deriveLine(line)` for lines with `fieldNames`. It changes when the form's prices do. */
export default function useLineDeriver({fieldNames}) {
  const pricing = useContext(LinePricingContext);
  return useMemo(
    () =>
      fieldNames
        ? memoize(line => deriveEditedLine(line, fieldNames, pricing), {
            cache: new WeakMap(),
          })
        : identity,
    [fieldNames, pricing],
  );
}
