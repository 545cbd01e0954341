export const TEST_LOGINS = {
  manager: {email: 'manager@aisleworks.test', name: 'Maren Holt'},
  operator: {email: 'operator@aisleworks.test', name: 'Oscar Reyes'},
  production: {email: 'production@aisleworks.test', name: 'Priya Nair'},
  sales: {email: 'sales@aisleworks.test', name: 'Sam Okafor'},
  rental: {email: 'rental@aisleworks.test', name: 'Rosa Lindqvist'},
  supervisor: {email: 'supervisor@aisleworks.test', name: 'Sunita Varga'},
  buyer: {email: 'buyer@aisleworks.test', name: 'Bruno Keller'},
  accountant: {email: 'accountant@aisleworks.test', name: 'Amara Chen'},
};

/** The badges of the demo company's test logins, by role. */
export const TEST_BADGES = {
  operator: {code: 'AWB00000000000000000001', pin: '1111'},
  supervisor: {code: 'AWB00000000000000000002', pin: '2222'},
};
