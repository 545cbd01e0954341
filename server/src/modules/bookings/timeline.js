import {getNaturalSortKey} from '@aisleworks/domain/common/codes.js';
import {addDays, getLaterDate} from '@aisleworks/domain/common/dates.js';
import {dateField, idField} from '@aisleworks/domain/common/fields.js';
import {
  buildFleetTimeline,
  TIMELINE_BAR_KINDS,
  TIMELINE_DAY_COUNT,
} from '@aisleworks/domain/features/rentals/timeline.js';
import {sortBy} from 'es-toolkit';
import {z} from 'zod';
import {itemRepository} from '../items/repository.js';
import {loadFleets} from '../rentals/fleets.js';

const barSchema = z.object({
  kind: z.enum(TIMELINE_BAR_KINDS),
  startDate: z.string(),
  endDate: z.string(),
  customerName: z.string().nullish(),
  bookingId: idField.optional(),
  number: z.string().optional(),
  shortQty: z.int().optional(),
});

export const itemTimelineSchema = z.object({
  id: idField,
  sku: z.string(),
  name: z.string(),
  firstDate: dateField,
  freeQtys: z.array(z.int()),
  units: z.array(
    z.object({id: idField, serial: z.string(), bars: z.array(barSchema)}),
  ),
  shortBars: z.array(barSchema),
});

/** Returns a page of the items that have units in the warehouse, each with its timeline. */
export async function listItemTimelines(db, scope, {from, ...pageQuery}) {
  const firstDate = getLaterDate(from, scope.today);
  const fleetItemIds = await db('rental_units')
    .where({warehouseId: scope.warehouseId})
    .distinct()
    .pluck('itemId');
  const page = await itemRepository.listPage(db, pageQuery, query =>
    query.whereIn('items.id', fleetItemIds),
  );
  const fleets = await loadFleets(
    db,
    scope,
    page.data.map(item => item.id),
    {
      lastDate: addDays(firstDate, TIMELINE_DAY_COUNT - 1),
      hasNames: true,
    },
  );
  const data = page.data.map(({id, sku, name}) => {
    const units = sortBy(
      fleets[id].units.map(unit => ({
        ...unit,
        sortKey: getNaturalSortKey(unit.serial),
      })),
      ['sortKey'],
    );
    return {
      id,
      sku,
      name,
      firstDate,
      ...buildFleetTimeline({...fleets[id], units}, firstDate),
    };
  });
  return {...page, data};
}
