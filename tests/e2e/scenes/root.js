export const scenes = [
  {
    name: 'root-error',
    dataset: 'empty',
    configureDevice: (device) => {
      device.openDatabase = () => Promise.reject(new Error('disk I/O error'));
    },
  },
];
