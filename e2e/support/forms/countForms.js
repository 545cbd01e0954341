import {mapAsync} from 'es-toolkit';
import {createCode, openScreen} from './formSteps.js';

/** Returns the form table's entries for count programmes and settings. */
export function listCountForms({manager}) {
  const warehouseUrl = `/warehouses/${manager.user.warehouseId}`;
  const readCompany = async () => (await manager.get('/companies')).data[0];
  const listProgrammes = async (query = '') =>
    (await manager.get(`/count-programmes?${query}`)).data;
  const closeProgramme = ({id}) =>
    manager.post(`/count-programmes/${id}/close`);

  return [
    {
      name: 'Count settings',
      file: 'CountSettingsScreen',
      label: 'Approval limit',
      values: [701, 702],
      async openForm(app) {
        const {version} = await manager.get(warehouseUrl);
        await manager.patch(warehouseUrl, {version, approvalThreshold: 500});
        await openScreen(app, 'CountSettings');
        return warehouseUrl;
      },
      readValues: async () => [
        (await manager.get(warehouseUrl)).approvalThreshold,
      ],
      concurrentEdit: {otherChange: {countIntervalDaysA: 14}},
    },
    {
      name: 'Adjustment reasons',
      file: 'AdjustmentReasonsScreen',
      label: 'Reasons to remove stock',
      async openForm(app) {
        await openScreen(app, 'AdjustmentReasons');
        return `/companies/${(await readCompany()).id}`;
      },
      readValues: async () => (await readCompany()).stockRemovalReasons ?? [],
      concurrentEdit: {otherChange: {phone: '555-0199'}},
    },
    {
      name: 'Count programme',
      file: 'CountProgrammeFormScreen',
      label: 'Name',
      openForm: app => openScreen(app, 'CountProgrammeForm'),
      readValues: async () => (await listProgrammes()).map(({name}) => name),
      concurrentEdit: {
        otherChange: {zone: 'RECEIVING'},
        findCreatedUrl: async name =>
          `/count-programmes/${(await listProgrammes(`search=${name}`))[0].id}`,
      },
    },
    {
      name: 'Finish count',
      file: 'ProgrammeCard',
      submitLabel: 'Finish count',
      values: ['closed'],
      async openForm(app) {
        await mapAsync(await listProgrammes('status=open'), closeProgramme);
        const programme = await manager.post('/count-programmes', {
          name: createCode(),
        });
        await openScreen(app, 'Counts');
        await app.pressButton('Finish count');
        await app.page.getByRole('dialog').waitFor();
        return programme;
      },
      readValues: async ({id}) => [
        (await manager.get(`/count-programmes/${id}`)).status,
      ],
      concurrentEdit: {
        applyChange: ({id, version}) =>
          manager.patch(`/count-programmes/${id}`, {
            version,
            name: createCode(),
          }),
      },
    },
  ];
}
