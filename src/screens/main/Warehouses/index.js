import {createMenuEntry} from '../Manage/menuEntries.js';
import BinFormScreen from './BinFormScreen.jsx';
import BinListScreen from './BinListScreen.jsx';
import BinRangeScreen from './BinRangeScreen.jsx';
import WarehouseFormScreen from './WarehouseFormScreen.jsx';
import WarehouseListScreen from './WarehouseListScreen.jsx';

const permission = 'manage';

export default {
  screens: [
    {name: 'Bins', component: BinListScreen, permission},
    {name: 'BinForm', component: BinFormScreen, permission},
    {name: 'BinRange', component: BinRangeScreen, permission},
    {name: 'Warehouses', component: WarehouseListScreen, permission},
    {name: 'WarehouseForm', component: WarehouseFormScreen, permission},
  ],
  manageEntries: [
    createMenuEntry('records', 'bins', 'Bins'),
    createMenuEntry('settings', 'warehouses', 'Warehouses'),
  ],
};
