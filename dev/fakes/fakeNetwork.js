import axios, {AxiosError} from 'axios';

/** Makes the app's API calls fail while it is offline. The dev panel and the printer stay reachable. */
export function createFakeNetwork() {
  // Session storage keeps the setting across a reload, so that an offline start can be tried.
  const isOffline = () => sessionStorage.getItem('isOffline') === 'true';

  axios.interceptors.request.use(config => {
    if (isOffline()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return config;
  });

  return {
    isOffline,
    setOffline(value) {
      sessionStorage.setItem('isOffline', value);
      window.dispatchEvent(new Event(value ? 'offline' : 'online'));
    },
  };
}
