import {createReplicaScreen} from '../../../components/scan/createReplicaScreen.jsx';

/** Returns a screen that renders `Task` for the replicated transfer order `id`. */
export default function createTransferScreen(Task) {
  return createReplicaScreen(
    {titleKey: 'transfers:work.title', collection: 'transferOrders'},
    order => <Task order={order} />,
  );
}
