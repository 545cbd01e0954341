import {sumBy} from 'es-toolkit';
import {v7 as createUuid} from 'uuid';

/** A manager who works online in one warehouse. */
export default class Office {
  constructor(simulation, warehouse) {
    const {company, model, random, backend} = simulation;
    Object.assign(this, {simulation, warehouse, company, model, random});
    this.session = {
      token: backend.manager.token,
      selectedWarehouseId: warehouse.id,
    };
  }

  /** See `Simulation.sendRequest`. */
  sendRequest(...args) {
    return this.simulation.sendRequest(this.session, ...args);
  }

  /** The id makes a repeated request create nothing. */
  createRecord(path, fields) {
    return this.sendRequest('POST', path, {id: createUuid(), ...fields});
  }

  /** Puts `[{stock, bin}]` on the shelves and records it. */
  async addStock(placements) {
    const {id} = await this.createRecord('/stock-txns', {
      type: 'adjust',
      reason: 'Found',
      lines: placements.map(({stock, bin}) => ({...stock, toBinId: bin.id})),
    });
    placements.forEach(({stock, bin}) =>
      this.model.moveStock({stock, to: bin.id, txnIds: [id]}),
    );
  }

  listShelfStock() {
    return this.warehouse.bins.flatMap(bin => this.model.listStock(bin.id));
  }

  getShelfQty(item) {
    return sumBy(this.listShelfStock(), stock =>
      stock.itemId === item.id ? stock.qty : 0,
    );
  }
}
