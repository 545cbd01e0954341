import {getDateInZone} from '@aisleworks/domain/common/dates.js';
import {buildShipStationRows} from '@aisleworks/domain/features/exchange/shipStation.js';
import {once} from 'es-toolkit';
import {listEscapedTexts} from '../../../csv/formulaEscaping.js';
import {salesOrderRepository} from '../../sales/orders/repository.js';
import {generateRecordRows} from './pages.js';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

const getCountryCodesByName = once(() => {
  const names = new Intl.DisplayNames('en', {type: 'region'});
  const currentCodes = LETTERS.flatMap(firstLetter =>
    LETTERS.map(secondLetter => firstLetter + secondLetter),
  ).filter(code => new Intl.Locale(`en-${code}`).region === code);
  return new Map([
    ...currentCodes.map(code => [names.of(code).toUpperCase(), code]),
    ['UK', 'GB'],
    ['USA', 'US'],
    ['UNITED STATES OF AMERICA', 'US'],
  ]);
});

/** Returns the ISO 3166 code of an English country name, and any other text as it is. */
function getCountryCode(country) {
  return getCountryCodesByName().get(country?.toUpperCase()) ?? country;
}

export function generateShipStationRows(db, scope) {
  return generateRecordRows(db, salesOrderRepository, {
    where: {warehouseId: scope.warehouseId, status: 'packed'},
    childFields: ['lines', 'cartons'],
    buildRows: order =>
      buildShipStationRows(order, {
        orderDate: getDateInZone(order.createdAt, scope.timeZone),
        countryCode: getCountryCode(order.shipTo?.country),
      }),
  });
}

export async function summarizeShipStationFile(db, scope) {
  const orderNumbers = new Set();
  const values = new Set();
  for await (const row of generateShipStationRows(db, scope)) {
    orderNumbers.add(row['Order #']);
    Object.values(row).forEach(value => values.add(value));
  }
  return {
    orderCount: orderNumbers.size,
    escapedTexts: listEscapedTexts([...values]),
  };
}
