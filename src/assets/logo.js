/** The mark: an aisle in perspective that forms an A, crossed by a scan line. */
export const LOGO = {
  size: 108,
  background: '#1A1C22',
  paths: [
    {d: 'M47 26h5L38 82H24z', fill: '#FFFFFF'},
    {d: 'M56 26h5l23 56H70z', fill: '#FFFFFF'},
    {d: 'M25 58h58a3 3 0 0 1 0 6H25a3 3 0 0 1 0-6z', fill: '#10B981'},
  ],
};
