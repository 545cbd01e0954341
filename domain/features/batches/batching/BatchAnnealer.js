import {clamp, maxBy, range, sum} from 'es-toolkit';
import {indexRecords} from '../../../common/indexRecords.js';
import {DIMENSION_COUNT, sumLoads} from './loads.js';
import RouteEvaluator from './RouteEvaluator.js';

// Temperatures are multiples of `getTemperatureUnit()`.
const START_TEMPERATURE = 0.06;
const END_TEMPERATURE = 0.005;
const TEMPERATURE_STEP_COUNT = 100;

/** One cooling cycle gains little from more work than this times the fourth power of the order count. */
const CYCLE_WORK_FACTOR = 50;
const MAX_CYCLE_COUNT = 12;

/**
 * The weight of `getPackingGain` at the start of a cycle, in temperatures. Distance alone does not lead
 * towards a packing that is tight enough to save a whole batch.
 */
const START_PACKING_WEIGHT = 20;

/** Empty batches, which let the search pass through plans with more batches than it starts with. */
const SPARE_BATCH_COUNT = 2;

/** The cost of proposing an exchange, and again of looking it up, in the units of `RouteEvaluator.workCount`. */
const PROPOSAL_WORK = 20;

/** The share of exchanges whose second batch is that of an order at most `NEIGHBOUR_RANGE` indexes away. */
const NEIGHBOUR_PROBABILITY = 0.5;
const NEIGHBOUR_RANGE = 24;

/**
 * Simulated annealing over the assignment of orders (`{stops, load}`) to batches. A step exchanges one or
 * two orders of a batch for up to two of another, and never exceeds `capacity`. Similar orders should be
 * close to each other in `initialBatches`.
 */
export default class BatchAnnealer {
  constructor(layout, initialBatches, capacity, random) {
    const batchCount = initialBatches.length + SPARE_BATCH_COUNT;
    this.orders = initialBatches.flat();
    this.noOrder = this.orders.length;
    this.random = random;
    this.evaluator = new RouteEvaluator(
      layout,
      this.orders,
      batchCount,
      random,
    );
    this.capacity = Float64Array.from(capacity);
    this.orderLoads = new Float64Array((this.noOrder + 1) * DIMENSION_COUNT);
    this.orderLoads.set(this.orders.flatMap(order => order.load));
    this.batchLoads = new Float64Array(batchCount * DIMENSION_COUNT);
    const totalLoad = sumLoads(this.orders);
    this.tightestDimension = maxBy(
      range(DIMENSION_COUNT),
      dimension => totalLoad[dimension] / capacity[dimension],
    );
    this.members = range(batchCount).map(() => []);
    this.assignment = new Int32Array(this.noOrder);
    initialBatches
      .flatMap((orders, batch) => orders.map(() => batch))
      .forEach((batch, order) => this.addOrder(order, batch));
    this.lengths = Int32Array.from(this.members, (members, batch) => {
      const {evaluator, noOrder} = this;
      evaluator.setMembers(batch, members);
      return evaluator.measureExchange(
        batch,
        noOrder,
        noOrder,
        noOrder,
        noOrder,
      );
    });
    this.bestAssignment = this.assignment.slice();
    // How much longer the current plan is than the best one.
    this.excessLength = 0;
  }

  changeLoad(batch, order, sign) {
    for (let dimension = 0; dimension < DIMENSION_COUNT; dimension += 1) {
      this.batchLoads[batch * DIMENSION_COUNT + dimension] +=
        sign * this.orderLoads[order * DIMENSION_COUNT + dimension];
    }
  }

  addOrder(order, batch) {
    this.assignment[order] = batch;
    this.members[batch].push(order);
    this.changeLoad(batch, order, 1);
  }

  moveOrder(order, batch) {
    if (order !== this.noOrder) {
      const members = this.members[this.assignment[order]];
      members[members.indexOf(order)] = members[members.length - 1];
      members.pop();
      this.changeLoad(this.assignment[order], order, -1);
      this.addOrder(order, batch);
    }
  }

  /** Returns a random order of `batch`, or no order when the batch is empty or the draw is `excludedOrder`. */
  drawMember(batch, excludedOrder) {
    const members = this.members[batch];
    const order =
      members.length > 0
        ? members[this.random.drawIndex(members.length)]
        : excludedOrder;
    return order === excludedOrder ? this.noOrder : order;
  }

  /**
   * Returns by how much an exchange raises the sum of the batches' squared utilizations in the tightest
   * dimension, or -Infinity when it exceeds the capacity.
   */
  getPackingGain(source, target, sentA, sentB, receivedA, receivedB) {
    const {orderLoads, batchLoads, capacity} = this;
    let gain = 0;
    for (let dimension = 0; dimension < DIMENSION_COUNT; dimension += 1) {
      const limit = capacity[dimension];
      const sourceLoad = batchLoads[source * DIMENSION_COUNT + dimension];
      const targetLoad = batchLoads[target * DIMENSION_COUNT + dimension];
      const sentLoad =
        orderLoads[sentA * DIMENSION_COUNT + dimension] +
        orderLoads[sentB * DIMENSION_COUNT + dimension] -
        orderLoads[receivedA * DIMENSION_COUNT + dimension] -
        orderLoads[receivedB * DIMENSION_COUNT + dimension];
      if (targetLoad + sentLoad > limit || sourceLoad - sentLoad > limit) {
        return -Infinity;
      }
      if (dimension === this.tightestDimension) {
        gain =
          (2 * sentLoad * (targetLoad - sourceLoad + sentLoad)) /
          (limit * limit);
      }
    }
    return gain;
  }

  drawTargetBatch(order) {
    const {random, noOrder} = this;
    if (random.drawFraction() >= NEIGHBOUR_PROBABILITY) {
      return random.drawIndex(this.members.length);
    }
    const start = Math.max(0, order - NEIGHBOUR_RANGE);
    const end = Math.min(noOrder, order + NEIGHBOUR_RANGE + 1);
    return this.assignment[start + random.drawIndex(end - start)];
  }

  tryExchange(temperature, packingWeight) {
    const {random, evaluator, lengths, noOrder} = this;
    const sentA = random.drawIndex(noOrder);
    const source = this.assignment[sentA];
    const target = this.drawTargetBatch(sentA);
    if (source === target) {
      return;
    }
    // Orders sent and received, by eighths: 1 for 0; four times 1 for 1; twice 2 for 1; 2 for 2.
    const shape = random.drawIndex(8);
    const receivedA = shape >= 1 ? this.drawMember(target, noOrder) : noOrder;
    const sentB = shape >= 5 ? this.drawMember(source, sentA) : noOrder;
    const receivedB = shape >= 7 ? this.drawMember(target, receivedA) : noOrder;
    const packingGain = this.getPackingGain(
      source,
      target,
      sentA,
      sentB,
      receivedA,
      receivedB,
    );
    if (packingGain === -Infinity) {
      return;
    }
    evaluator.workCount += PROPOSAL_WORK;
    const maxLength =
      lengths[source] +
      lengths[target] +
      temperature *
        (packingWeight * packingGain - Math.log(1 - random.drawFraction()));
    const targetLength = evaluator.measureExchange(
      target,
      receivedA,
      receivedB,
      sentA,
      sentB,
    );
    // The source without the orders that it receives is a lower bound, and is usually cached.
    if (
      targetLength +
        evaluator.measureExchange(source, sentA, sentB, noOrder, noOrder) >
      maxLength
    ) {
      return;
    }
    const sourceLength = evaluator.measureExchange(
      source,
      sentA,
      sentB,
      receivedA,
      receivedB,
    );
    if (sourceLength + targetLength > maxLength) {
      return;
    }
    this.moveOrder(sentA, target);
    this.moveOrder(sentB, target);
    this.moveOrder(receivedA, source);
    this.moveOrder(receivedB, source);
    this.updateBatch(source, sourceLength);
    this.updateBatch(target, targetLength);
    if (this.excessLength < 0) {
      this.excessLength = 0;
      this.bestAssignment.set(this.assignment);
    }
  }

  updateBatch(batch, length) {
    this.excessLength += length - this.lengths[batch];
    this.lengths[batch] = length;
    this.evaluator.setMembers(batch, this.members[batch]);
  }

  searchAtTemperature(temperature, packingWeight, maxWorkCount) {
    const {evaluator} = this;
    for (
      evaluator.workCount = 0;
      evaluator.workCount < maxWorkCount;
      evaluator.workCount += PROPOSAL_WORK
    ) {
      this.tryExchange(temperature, packingWeight);
    }
  }

  /** The mean route length over the root of the mean order count, since one order changes a full route less. */
  getTemperatureUnit() {
    const batchCount = this.members.length - SPARE_BATCH_COUNT;
    return sum(this.lengths) / Math.sqrt(batchCount * this.orders.length);
  }

  /** Returns the best batches that a search of `maxWorkCount` finds, as lists of the given orders. */
  findBatches(maxWorkCount) {
    const cycleCount = clamp(
      Math.round(maxWorkCount / (CYCLE_WORK_FACTOR * this.orders.length ** 4)),
      1,
      MAX_CYCLE_COUNT,
    );
    const stepCount = cycleCount * TEMPERATURE_STEP_COUNT;
    for (let step = 0; step < stepCount; step += 1) {
      const progress = (step % TEMPERATURE_STEP_COUNT) / TEMPERATURE_STEP_COUNT;
      const temperature =
        START_TEMPERATURE * (END_TEMPERATURE / START_TEMPERATURE) ** progress;
      this.searchAtTemperature(
        temperature * this.getTemperatureUnit(),
        START_PACKING_WEIGHT * (1 - progress),
        maxWorkCount / stepCount,
      );
    }
    this.searchAtTemperature(0, 0, maxWorkCount / TEMPERATURE_STEP_COUNT);
    const batches = indexRecords(
      range(this.noOrder),
      order => this.bestAssignment[order],
    );
    return [...batches.values()].map(members =>
      members.map(order => this.orders[order]),
    );
  }
}
