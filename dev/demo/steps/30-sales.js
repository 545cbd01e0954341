// Each opportunity is [name, customer name, stage, {sku: quantity}].
const OPPORTUNITIES = {
  unquoted: [
    'Wash-down system',
    'Three Pines Dairy',
    'Qualification',
    {'PMP-200': 1, 'HOS-600': 3, 'CPL-040': 6},
  ],
  draft: [
    'Spring service kits',
    'Brandt Well & Septic',
    'Proposal',
    {'KIT-200': 20, 'SEL-025': 12},
  ],
  sent: [
    'North field expansion',
    'Cedar Valley Irrigation',
    'Negotiation',
    {'PMP-200': 4, 'HOS-200': 8, 'STR-110': 4},
  ],
  accepted: [
    'Fuel dock bilge pumps',
    'Kettle River Marina',
    'Negotiation',
    {'PMP-200': 2, 'VLV-040': 2},
  ],
  converted: [
    'Highway 53 dewatering',
    'Oakes Civil Contractors',
    'Negotiation',
    {'HOS-600': 6, 'CPL-040': 12},
  ],
};

export default async function loadSales({
  clients: {sales},
  customers,
  items,
  getDate,
}) {
  const opportunities = {};
  for (const [key, [name, customerName, stage, qtyBySku]] of Object.entries(
    OPPORTUNITIES,
  )) {
    opportunities[key] = await sales.post('/opportunities', {
      name,
      stage,
      customerId: customers[customerName].id,
      lines: Object.entries(qtyBySku).map(([sku, qty]) => ({
        itemId: items[sku].id,
        qty,
      })),
    });
  }

  async function createQuote(opportunity, edits, actions) {
    let quote = await sales.post(`/opportunities/${opportunity.id}/quote`);
    for (const changes of edits) {
      quote = await sales.patch(`/quotes/${quote.id}`, {
        ...changes,
        version: quote.version,
      });
    }
    for (const action of actions) {
      await sales.post(`/quotes/${quote.id}/${action}`);
    }
    return quote;
  }

  const {id} = await createQuote(
    opportunities.converted,
    [],
    ['send', 'accept'],
  );
  await sales.post(`/quotes/${id}/convert`, {
    customerReference: 'OCC-7731',
    dueDate: getDate(8),
  });
  await createQuote(
    opportunities.accepted,
    [{discountPct: 5}],
    ['send', 'accept'],
  );
  await createQuote(
    opportunities.sent,
    [
      {discountPct: 5, validUntil: getDate(14)},
      {
        discountPct: 8,
        validUntil: getDate(30),
        note: 'Includes delivery to the north field gate.',
      },
    ],
    ['send'],
  );
  await createQuote(opportunities.draft, [], []);
}
