import {createMenuEntry} from '../Manage/menuEntries.js';
import BinFormScreen from './BinFormScreen.jsx';
import BinListScreen from './BinListScreen.jsx';
import BinRangeScreen from './BinRangeScreen.jsx';
import WarehouseFormScreen from './WarehouseFormScreen.jsx';
import WarehouseLayoutScreen from './WarehouseLayoutScreen.jsx';
import WarehouseListScreen from './WarehouseListScreen.jsx';
import WarehouseMapScreen from './WarehouseMapScreen.jsx';

const permission = 'manage';

export default {
  screens: [
    {name: 'Bins', component: BinListScreen, permission},
    {name: 'WarehouseMap', component: WarehouseMapScreen, permission},
    {
      name: 'WarehouseLayout',
      component: WarehouseLayoutScreen,
      parentScreen: 'WarehouseMap',
      permission,
    },
    {
      name: 'BinForm',
      component: BinFormScreen,
      parentScreen: 'Bins',
      permission,
    },
    {
      name: 'BinRange',
      component: BinRangeScreen,
      parentScreen: 'Bins',
      permission,
    },
    {name: 'Warehouses', component: WarehouseListScreen, permission},
    {
      name: 'WarehouseForm',
      component: WarehouseFormScreen,
      parentScreen: 'Warehouses',
      permission,
    },
  ],
  manageEntries: [
    createMenuEntry('records', 'bins', 'Bins'),
    createMenuEntry('records', 'map', 'WarehouseMap'),
    createMenuEntry('settings', 'warehouses', 'Warehouses'),
  ],
};
