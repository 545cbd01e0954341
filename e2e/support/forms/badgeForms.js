import {mapAsync} from 'es-toolkit';
import {createBadgeHolder} from '../../../dev/testing/badgeFixtures.js';
import {createCode, openScreen} from './formSteps.js';

/** Returns the form table's entries for badges and shared devices. */
export function listBadgeForms({manager}) {
  const listDevices = async () =>
    (await manager.get('/device-enrolments?active=true')).data;
  const revokeDevices = async () =>
    mapAsync(await listDevices(), ({id}) =>
      manager.post(`/device-enrolments/${id}/revoke`),
    );
  const issueBadge = ({id}) =>
    manager.post(`/users/${id}/badge`, {pin: '9051'});
  const hasBadge = async ({id}) =>
    Boolean((await manager.get(`/users/${id}/badge`)).badge);

  async function openDialog(app, route, buttonLabel) {
    await openScreen(app, ...route);
    await app.pressButton(buttonLabel);
    await app.page.getByRole('dialog').waitFor();
  }

  return [
    {
      name: 'Enrol device',
      file: 'EnrolDeviceDialog',
      label: 'Device name',
      submitLabel: 'Enrol',
      async openForm(app) {
        await revokeDevices();
        await openDialog(app, ['SharedDevices'], 'Enrol this device');
      },
      readValues: async () => (await listDevices()).map(({name}) => name),
      concurrentEdit: {
        applyChange: () =>
          manager.post('/device-enrolments', {name: createCode()}),
      },
    },
    {
      name: 'Revoke device',
      file: 'SharedDeviceListScreen',
      submitLabel: 'Revoke device',
      values: ['revoked'],
      concurrentEdit: {applyChange: revokeDevices},
      async openForm(app) {
        await revokeDevices();
        await manager.post('/device-enrolments', {name: createCode()});
        await openDialog(app, ['SharedDevices'], 'Revoke device');
      },
      readValues: async () => [
        (await listDevices()).length > 0 ? 'active' : 'revoked',
      ],
    },
    {
      name: 'Issue badge',
      file: 'IssueBadgeDialog',
      submitLabel: 'Issue badge',
      values: ['issued'],
      concurrentEdit: {applyChange: issueBadge},
      async openForm(app) {
        const user = await manager.post('/users', {
          name: createCode(),
          role: 'operator',
        });
        await openDialog(app, ['UserForm', {id: user.id}], 'Issue badge');
        await app.page.getByLabel('PIN', {exact: true}).fill('4827');
        return user;
      },
      readValues: async user => [(await hasBadge(user)) ? 'issued' : 'none'],
    },
    {
      name: 'Revoke badge',
      file: 'UserBadgeCard',
      submitLabel: 'Revoke badge',
      values: ['none'],
      concurrentEdit: {applyChange: issueBadge},
      async openForm(app) {
        const {user} = await createBadgeHolder(manager);
        await openDialog(app, ['UserForm', {id: user.id}], 'Revoke badge');
        return user;
      },
      readValues: async user => [(await hasBadge(user)) ? 'issued' : 'none'],
    },
  ];
}
