/** Adds an active and a revoked API key. It adds no webhook, so the demo calls no other host. */
export default async function loadIntegrations({clients: {manager}}) {
  const {id} = await manager.post('/api-keys', {
    name: 'Old accounting link',
    role: 'manager',
  });
  await manager.post(`/api-keys/${id}/revoke`);
  await manager.post('/api-keys', {name: 'Web shop', role: 'sales'});
}
