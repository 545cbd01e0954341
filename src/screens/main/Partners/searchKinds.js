const describeRecord = partner => ({
  title: partner.name,
  detail: partner.email,
});

export default [
  {
    kind: 'customers',
    position: 20,
    icon: 'account-outline',
    permission: 'viewCustomers',
    listTexts: customer => [customer.name],
    describeRecord,
    getRoute: ({id}) => ['Customer', {id}],
  },
  {
    kind: 'suppliers',
    position: 25,
    icon: 'factory',
    permission: 'viewPurchasing',
    describeRecord,
    getRoute: ({id}) => ['Supplier', {id}],
  },
];
