import {getItemRoute} from '../../../components/pages/itemRoutes.js';

export default {
  homePanels: [
    {
      textKey: 'home:panels.shortages',
      position: 30,
      icon: 'chart-timeline-variant',
      url: '/planning',
      listColumns: ({t}) => [
        {name: 'sku', type: 'code'},
        {name: 'name', width: 200},
        {name: 'onHand', label: t('items:onHand'), type: 'number'},
        {name: 'shortfall', label: t('home:columns.short'), type: 'number'},
      ],
      getRoute: getItemRoute,
      listRoute: ['Planning'],
      permission: 'purchase',
    },
  ],
};
