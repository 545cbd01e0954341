import {DEFAULT_GS1_SEPARATOR} from '@aisleworks/domain/scanning/parseScan.js';
import {createSelector} from '@reduxjs/toolkit';

export const SCAN_SOURCES = ['sled', 'camera', 'manual'];

export const selectScannerSettings = createSelector(
  [state => state.settings],
  ({scanSource = 'sled', gs1Separator = DEFAULT_GS1_SEPARATOR}) => ({
    scanSource,
    gs1Separator,
  }),
);
